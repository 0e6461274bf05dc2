from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine


def read_payload(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_refuses_a_request_without_a_token(client):
    response = client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_refuses_a_malformed_token(device):
    assert replace(device, token="not.a.token").get("/sync").status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("another-secret-" * 4, "HS256"), (None, "none")])
def test_refuses_a_token_without_the_servers_signature(device, key, algorithm):
    token = jwt.encode(read_payload(device.token), key, algorithm)

    assert replace(device, token=token).get("/sync").status_code == 401


@pytest.mark.parametrize(("day_count", "expected_status"), [(240, 200), (731, 401)])
def test_a_token_outlasts_a_winter_and_expires_in_two_years(device, day_count, expected_status):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
        assert device.get("/sync").status_code == expected_status


def test_sign_out_revokes_the_token_of_that_device_only(device, sign_in):
    other_device = sign_in()

    device.post("/auth/sign-out")

    assert [device.get("/sync").status_code, other_device.get("/sync").status_code] == [401, 200]


def test_only_the_expected_operations_are_public(client):
    public_paths = {
        path
        for path, operations in client.app.openapi()["paths"].items()
        for operation in operations.values()
        if "security" not in operation and not {"register", "billing"} & set(operation["tags"])
    }

    assert public_paths == {"/health", "/auth/code", "/auth/verify"}
