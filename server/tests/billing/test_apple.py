from dataclasses import replace
from datetime import datetime

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.serialization import Encoding

from kroplik.billing.settings import BillingSettings
from kroplik.billing.verifiers import create_store_verifiers
from kroplik.core.database import run_job
from kroplik.sync.purge import purge_deleted_records
from tests.billing.apple_signer import AppleSigner, add_days, issue_certificate, to_epoch_ms
from tests.factories import build_entry

ROOT = issue_certificate("Root")
APPLE = AppleSigner(ROOT)
LAST_YEAR = {"purchaseDate": to_epoch_ms(-375), "expiresDate": to_epoch_ms(-10)}
REFUNDED = {"revocationDate": to_epoch_ms(-1), "signedDate": to_epoch_ms(-1)}


@pytest.fixture
def services(services, tmp_path):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(ROOT.certificate.public_bytes(Encoding.DER))
    settings = BillingSettings(apple_root_certificate_file=certificate_file)
    return replace(services, store_verifiers=create_store_verifiers(settings))


def submit_proof(device, proof):
    return device.post("/billing/purchases", json={"store": "apple", "proof": proof})


def send_notification(client, transaction, signer=APPLE, **data):
    payload = signer.sign_payload(data={"signedTransactionInfo": transaction, **data})
    return client.post("/billing/apple/notifications", json={"signedPayload": payload})


def get_status(device):
    return device.pull_page()["entitlement"]["status"]


def get_expiry(device):
    return datetime.fromisoformat(device.pull_page()["entitlement"]["expiresAt"])


def count_subscriptions(connection):
    return connection.execute("SELECT count(*) FROM store_subscriptions").fetchone()[0]


def assert_refused(device, proof):
    response = submit_proof(device, proof)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")
    assert get_status(device) == "trial"


def test_verified_transaction_activates_the_account_until_its_expiry(device):
    response = submit_proof(device, APPLE.sign_transaction(device.user_id))

    assert response.json()["status"] == "active"
    assert get_expiry(device) == add_days(355)


def test_purchase_lifts_the_trial_limit(device):
    for _ in range(3):
        device.save_record("entries", build_entry())

    submit_proof(device, APPLE.sign_transaction(device.user_id))

    assert device.put_record("entries", build_entry()).status_code == 200


def test_owner_may_submit_a_transaction_again(device):
    proof = APPLE.sign_transaction(device.user_id)
    submit_proof(device, proof)

    assert submit_proof(device, proof).json()["status"] == "active"


def test_submission_needs_a_session(client):
    response = client.post("/billing/purchases", json={"store": "apple", "proof": "a.b.c"})

    assert response.status_code == 401


def test_unconfigured_store_answers_503(device):
    response = device.post("/billing/purchases", json={"store": "google", "proof": "token"})

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


@pytest.mark.parametrize(
    "overrides",
    [{"bundleId": "pl.other.app"}, {"productId": "other_plan"}, {"environment": "Sandbox"}],
    ids=["app", "product", "environment"],
)
def test_transaction_for_another_target_is_refused(device, overrides):
    assert_refused(device, APPLE.sign_transaction(device.user_id, **overrides))


@pytest.mark.parametrize(
    "signer",
    [
        AppleSigner(issue_certificate("Root")),
        AppleSigner(ROOT, leaf_oid=None),
        AppleSigner(ROOT, intermediate_oid=None),
        AppleSigner(ROOT, is_intermediate_authority=False),
        AppleSigner(ROOT, leaf_expiry_day=-11),
    ],
    ids=["own_root", "leaf_oid", "intermediate_oid", "not_authority", "expired_leaf"],
)
def test_invalid_certificate_chain_is_refused(device, signer):
    assert_refused(device, signer.sign_transaction(device.user_id))


def test_leaf_that_the_intermediate_did_not_issue_is_refused(device):
    signer = AppleSigner(issue_certificate("Root"))
    signer.x5c[1:] = APPLE.x5c[1:]

    assert_refused(device, signer.sign_transaction(device.user_id))


def test_chain_of_two_certificates_is_refused(device):
    signer = AppleSigner(ROOT)
    signer.x5c.pop()

    assert_refused(device, signer.sign_transaction(device.user_id))


def test_altered_payload_is_refused(device):
    header, _, signature = APPLE.sign_transaction(device.user_id, **LAST_YEAR).split(".")
    payload = APPLE.sign_transaction(device.user_id).split(".")[1]

    assert_refused(device, f"{header}.{payload}.{signature}")


def test_unsigned_transaction_is_refused(device):
    claims = jwt.decode(APPLE.sign_transaction(device.user_id), options={"verify_signature": False})

    assert_refused(device, jwt.encode(claims, None, algorithm="none", headers={"x5c": APPLE.x5c}))


def test_text_that_is_no_jws_is_refused(device):
    assert_refused(device, "not a transaction")


def test_certificate_that_expired_after_signing_is_accepted(device):
    proof = AppleSigner(ROOT, leaf_expiry_day=-5).sign_transaction(device.user_id)

    assert submit_proof(device, proof).json()["status"] == "active"


def test_transaction_of_another_account_is_refused(device, sign_in):
    other_device = sign_in("other@example.com")

    response = submit_proof(other_device, APPLE.sign_transaction(device.user_id))

    assert (response.status_code, response.json()["code"]) == (409, "purchase_of_other_account")
    assert get_status(other_device) == "trial"


def test_transaction_without_a_buyer_binds_to_the_first_account(device, sign_in):
    proof = APPLE.sign_transaction(None)
    submit_proof(device, proof)

    assert submit_proof(sign_in("other@example.com"), proof).status_code == 409


def test_new_payment_from_another_account_moves_the_subscription(device, sign_in):
    other_device = sign_in("other@example.com")
    submit_proof(device, APPLE.sign_transaction(device.user_id, **LAST_YEAR))

    submit_proof(other_device, APPLE.sign_transaction(other_device.user_id))

    assert (get_status(device), get_status(other_device)) == ("expired", "active")


def test_purchase_of_a_deleted_account_can_be_restored(device, sign_in):
    proof = APPLE.sign_transaction(device.user_id)
    submit_proof(device, proof)
    device.request("DELETE", "/account")

    assert submit_proof(sign_in("new@example.com"), proof).json()["status"] == "active"


def test_notification_grants_a_purchase_that_the_app_never_submitted(client, device):
    response = send_notification(client, APPLE.sign_transaction(device.user_id))

    assert response.status_code == 204
    assert get_status(device) == "active"


def test_renewal_notification_extends_the_entitlement(client, device):
    submit_proof(device, APPLE.sign_transaction(device.user_id, **LAST_YEAR))

    send_notification(client, APPLE.sign_transaction(device.user_id))

    assert (get_status(device), get_expiry(device)) == ("active", add_days(355))


def test_refund_notification_ends_the_entitlement(client, device):
    submit_proof(device, APPLE.sign_transaction(device.user_id))

    send_notification(client, APPLE.sign_transaction(device.user_id, **REFUNDED))

    assert get_status(device) == "expired"


def test_transaction_replayed_after_its_refund_grants_nothing(client, device):
    send_notification(client, APPLE.sign_transaction(device.user_id, **REFUNDED))

    response = submit_proof(device, APPLE.sign_transaction(device.user_id))

    assert response.json()["status"] == "expired"


def test_refund_outlives_the_deletion_of_the_account(client, device, sign_in):
    send_notification(client, APPLE.sign_transaction(device.user_id, **REFUNDED))
    device.request("DELETE", "/account")

    response = submit_proof(sign_in("new@example.com"), APPLE.sign_transaction(device.user_id))

    assert response.json()["status"] == "expired"


def test_account_deletion_removes_its_subscription(device, connection):
    submit_proof(device, APPLE.sign_transaction(device.user_id))

    device.request("DELETE", "/account")

    assert count_subscriptions(connection) == 0


@pytest.mark.parametrize(("day_count", "expected_count"), [(354, 1), (356, 0)])
def test_refund_of_a_deleted_account_is_purged_after_its_expiry(
    client, device, connection, settings, day_count, expected_count
):
    send_notification(client, APPLE.sign_transaction(device.user_id, **REFUNDED))
    device.request("DELETE", "/account")

    with time_machine.travel(add_days(day_count)):
        run_job(purge_deleted_records, settings)

    assert count_subscriptions(connection) == expected_count


def test_refund_of_last_year_leaves_this_year_active(client, device):
    submit_proof(device, APPLE.sign_transaction(device.user_id))

    send_notification(client, APPLE.sign_transaction(device.user_id, **LAST_YEAR, **REFUNDED))

    assert get_status(device) == "active"


def test_grace_period_survives_a_later_submission_of_the_transaction(client, device):
    renewal = APPLE.sign_payload(gracePeriodExpiresDate=to_epoch_ms(6))
    transaction = APPLE.sign_transaction(device.user_id, **LAST_YEAR)
    send_notification(client, transaction, signedRenewalInfo=renewal)

    proof = APPLE.sign_transaction(device.user_id, **LAST_YEAR, signedDate=to_epoch_ms(0))
    submit_proof(device, proof)

    assert (get_status(device), get_expiry(device)) == ("active", add_days(6))


def test_forged_notification_is_refused(client, device):
    forger = AppleSigner(issue_certificate("Root"))

    response = send_notification(client, APPLE.sign_transaction(device.user_id), forger)

    assert response.status_code == 422
    assert get_status(device) == "trial"


def test_notification_without_a_transaction_is_accepted(client):
    assert send_notification(client, None).status_code == 204


def test_environments_are_read_from_a_comma_separated_variable(monkeypatch):
    monkeypatch.setenv("APPLE_ENVIRONMENTS", "Production, Sandbox")

    assert BillingSettings().apple_environments == {"Production", "Sandbox"}
