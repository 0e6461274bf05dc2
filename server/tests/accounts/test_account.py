import pytest
from psycopg import sql

from tests.factories import (
    build_contractor,
    build_plot,
    build_product,
    build_profile,
    build_purchase,
    build_treatment,
    edit_record,
)


@pytest.fixture
def put_profile(device):
    return lambda profile: device.request("PUT", "/profile", json=profile).json()


def save_farm(device):
    plot = device.save_record("plots", build_plot())
    device.save_record("plots", build_plot(parentId=plot["id"]))
    contractor = device.save_record("contractors", build_contractor())
    device.save_record("products", build_product(labelValues=[{"crop": "jabłoń"}]))
    device.save_record("purchases", build_purchase())
    entry = build_treatment(plotIds=[plot["id"]], contractorId=contractor["id"])
    device.save_record("entries", entry)
    device.save_record("entries", edit_record(entry, notes="Druga wersja"))
    device.request("PUT", "/profile", json=build_profile())
    device.post("/push-token", json={"token": device.user_id, "platform": "ios"})


def list_tables_containing(connection, text):
    tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    query = sql.SQL("SELECT 1 FROM {} AS t WHERE strpos(t::text, %s) > 0")
    return [
        name
        for (name,) in tables.fetchall()
        if connection.execute(query.format(sql.Identifier(name)), [text]).fetchone()
    ]


def test_a_second_device_gets_the_profile_at_sign_in(put_profile, client, mailer):
    profile = put_profile(build_profile(farmName="Sady Nowaków"))
    client.post("/auth/code", json={"email": "grower@example.com"})
    body = {"email": "grower@example.com", "code": mailer.find_code("grower@example.com")}

    assert client.post("/auth/verify", json=body).json()["profile"] == profile


def test_the_reminder_lead_time_defaults_to_sixty_minutes(put_profile):
    assert put_profile(build_profile())["reminderLeadMin"] == 60


def test_an_older_profile_loses(put_profile, device):
    profile = build_profile(userType="hobby")
    put_profile(edit_record(profile, userType="pro"))

    put_profile(profile)

    assert device.pull_page()["profile"]["userType"] == "pro"


def test_deletion_leaves_no_row_of_the_account(device, connection):
    save_farm(device)

    assert device.request("DELETE", "/account").status_code == 204
    assert list_tables_containing(connection, device.user_id) == []
    assert list_tables_containing(connection, "grower@example.com") == []


def test_deletion_revokes_the_tokens_of_all_devices(device, sign_in):
    other_device = sign_in()

    device.request("DELETE", "/account")

    assert other_device.get("/sync").status_code == 401


def test_deletion_keeps_other_accounts(device, sign_in):
    neighbour = sign_in("neighbour@example.com")
    save_farm(neighbour)
    expected_page = neighbour.pull_page()

    device.request("DELETE", "/account")

    assert neighbour.pull_page() == expected_page
