from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.farms.demo import build_demo_farm
from dev.farms.generated import generate_farm
from dev.seed import TEST_LOGINS, seed_login
from kroplik.core.database import run_job
from tests.device import sign_in_device


@pytest.fixture
def client(settings):
    with TestClient(create_dev_app(settings), client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def sign_in(client):
    def find_code(email):
        return client.get("/dev/mailbox", params={"email": email}).json()["code"]

    return lambda email="grower@example.com": sign_in_device(client, find_code, email)


@pytest.fixture
def seed(settings):
    async def seed_logins(database):
        for login in TEST_LOGINS:
            await seed_login(database, login)

    return lambda: run_job(seed_logins, settings)


def test_the_mailbox_refuses_other_hosts(client):
    phone = TestClient(client.app, client=("192.0.2.7", 50000))

    assert phone.get("/dev/mailbox?email=grower@example.com").status_code == 403


@pytest.mark.parametrize("status", ["trial", "active", "expired"])
def test_sets_the_callers_entitlement(device, status):
    device.request("PUT", "/dev/entitlement", json={"status": status})

    assert device.pull_page()["entitlement"]["status"] == status


def test_the_fake_weather_is_18_5_degrees(device):
    assert device.get("/weather?lat=52&lon=21").json()["temperatureC"] == "18.5"


def test_seeds_the_test_logins(seed, sign_in):
    seed()

    pages = [sign_in(f"{name}@example.com").pull_page() for name in ("trial", "hobby", "pro")]

    summaries = [(page["entitlement"]["status"], len(page["plots"])) for page in pages]
    assert summaries == [("trial", 0), ("active", 2), ("active", 8)]


def test_seeding_again_changes_nothing(seed, sign_in):
    seed()
    device = sign_in("pro@example.com")
    expected_page = device.pull_page()

    seed()

    assert device.pull_page() == expected_page


@pytest.mark.parametrize("today", [(2027, 1, 1), (2027, 5, 13), (2028, 2, 29), (2028, 12, 31)])
def test_the_demo_farm_has_three_planned_entries_on_any_day(today):
    with time_machine.travel(datetime(*today, 12, tzinfo=UTC)):
        farm = build_demo_farm()

    assert sum(entry.status == "planned" for entry in farm.entries) == 3


def test_a_generated_farm_has_the_benchmarks_shape():
    farm = generate_farm(200)

    treatments = [entry.treatment for entry in farm.entries if entry.treatment]
    line_counts = {len(treatment.product_lines) for treatment in treatments}
    assert (len(farm.entries), len(farm.plots), line_counts) == (200, 120, {1, 2, 3, 4, 5})
