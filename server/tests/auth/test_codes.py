from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from kroplik.auth.codes import get_client_key

EMAIL = "grower@example.com"


@pytest.fixture
def request_code(client):
    return lambda email=EMAIL: client.post("/auth/code", json={"email": email})


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, mailer):
    request_code()
    return mailer.find_code(EMAIL)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_first_sign_in_creates_a_trial_account_without_a_profile(code, verify_code):
    result = verify_code(code).json()

    assert (result["email"], result["profile"]) == (EMAIL, None)
    assert result["entitlement"] == {"status": "trial", "expiresAt": None, "entriesUsed": 0}


def test_ignores_case_and_outer_spaces_of_the_address(device, request_code, verify_code, mailer):
    request_code("  Grower@Example.COM ")

    response = verify_code(mailer.find_code(EMAIL), email="GROWER@example.com ")

    assert response.json()["userId"] == device.user_id


def test_reply_is_the_same_for_known_and_unknown_addresses(device, request_code):
    known, unknown = request_code(EMAIL), request_code("unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_requesting_a_code_creates_no_account(code, connection):
    assert connection.execute("SELECT count(*) FROM accounts").fetchone() == (0,)


def test_stores_neither_the_code_nor_the_client_address(code, connection):
    code_hash, client_hash = connection.execute(
        "SELECT code_hash, client_hash FROM sign_in_codes"
    ).fetchone()

    assert (len(bytes.fromhex(code_hash)), len(bytes.fromhex(client_hash))) == (32, 32)


def test_refuses_a_wrong_code(code, verify_code):
    response = verify_code(build_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_refuses_the_code_of_another_address(code, verify_code):
    assert verify_code(code, email="other@example.com").status_code == 400


def test_a_code_works_once_even_in_parallel(code, verify_code):
    with ThreadPoolExecutor(4) as executor:
        statuses = [response.status_code for response in executor.map(verify_code, [code] * 4)]

    assert sorted(statuses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_a_code_is_valid_for_ten_minutes(code, verify_code, minutes, expected_status):
    with advance_clock(minutes=minutes):
        assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(code, verify_code, wrong_count, expected_status):
    with ThreadPoolExecutor(wrong_count) as executor:
        list(executor.map(verify_code, [build_wrong_code(code)] * wrong_count))

    assert verify_code(code).status_code == expected_status


def test_a_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    numbers = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    request_code()
    request_code()

    assert [verify_code("111111").status_code, verify_code("222222").status_code] == [400, 200]


def test_sends_five_codes_an_hour_to_one_address(request_code):
    with ThreadPoolExecutor(8) as executor:
        statuses = [response.status_code for response in executor.map(request_code, [EMAIL] * 8)]

    assert sorted(statuses) == [200] * 5 + [429] * 3


def test_sends_thirty_codes_an_hour_for_one_client(request_code):
    responses = [request_code(f"grower{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [200] * 30 + [429]


def test_the_rate_limit_ends_after_retry_after(request_code):
    *_, refusal = [request_code() for _ in range(6)]

    with advance_clock(seconds=int(refusal.headers["Retry-After"])):
        assert (refusal.json()["code"], request_code().status_code) == ("rate_limited", 200)


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_groups_client_addresses_by_subscriber(address, expected_key):
    assert get_client_key(address) == expected_key


@pytest.mark.parametrize(
    "email", ["", "grower", "a@b", "a\x00@example.com", "a@example.com\r\nBcc: b@example.com"]
)
def test_refuses_a_malformed_address(request_code, email):
    response = request_code(email)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])
