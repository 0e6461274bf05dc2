import json
from base64 import b64encode
from dataclasses import replace
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
import respx
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from kroplik.billing.settings import BillingSettings
from kroplik.billing.verifiers import create_store_verifiers

PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/pl.kroplik.app/purchases"
)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def services(services, tmp_path):
    pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps({"client_email": "api@example.com", "private_key": pem}))
    settings = BillingSettings(google_service_account_file=account_file)
    return replace(services, store_verifiers=create_store_verifiers(settings))


@pytest.fixture(autouse=True)
def google():
    """Intercepts every httpx request; one that matches no route fails the test."""
    with respx.mock(assert_all_called=False) as router:
        router.post("https://oauth2.googleapis.com/token", name="token").respond(
            json={"access_token": "access-token", "expires_in": 3599, "token_type": "Bearer"}
        )
        acknowledge_url = f"{PURCHASES_URL}/subscriptions/kroplik_yearly/tokens/token-1:acknowledge"
        router.post(acknowledge_url, name="acknowledge").respond(204)
        yield router


def mock_lookup(google, token="token-1"):
    return google.get(
        f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}",
        headers={"Authorization": "Bearer access-token"},
    )


def mock_subscription(google, account_id, state="ACTIVE", token="token-1", **overrides):
    subscription = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "startTime": "2020-01-01T00:00:00.123456789Z",
        "lineItems": [{"productId": "kroplik_yearly", "expiryTime": "2090-01-01T00:00:00Z"}],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": account_id},
    }
    mock_lookup(google, token).respond(json=subscription | overrides)


def submit_token(device, token="token-1"):
    return device.post("/billing/purchases", json={"store": "google", "proof": token})


def send_notification(client, event_name="subscriptionNotification", package="pl.kroplik.app"):
    notification = {"packageName": package, event_name: {"purchaseToken": "token-1"}}
    data = b64encode(json.dumps(notification).encode()).decode()
    return client.post("/billing/google/notifications", json={"message": {"data": data}})


def get_entitlement(device):
    return device.pull_page()["entitlement"]


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("IN_GRACE_PERIOD", "active"),
        ("CANCELED", "active"),
        ("PAUSED", "expired"),
        ("ON_HOLD", "expired"),
        ("EXPIRED", "expired"),
        ("PENDING", "trial"),
    ],
)
def test_subscription_state_sets_the_status(google, device, state, expected_status):
    mock_subscription(google, device.user_id, state)

    submit_token(device)

    assert get_entitlement(device)["status"] == expected_status


def test_access_token_is_requested_with_the_publisher_scope(google, device):
    mock_subscription(google, device.user_id)

    submit_token(device)

    assertion = parse_qs(google["token"].calls.last.request.content.decode())["assertion"][0]
    claims = jwt.decode(
        assertion,
        PRIVATE_KEY.public_key(),
        algorithms=["RS256"],
        audience="https://oauth2.googleapis.com/token",
        issuer="api@example.com",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


def test_access_token_is_reused(google, device):
    mock_subscription(google, device.user_id)

    submit_token(device)
    submit_token(device)

    assert google["token"].call_count == 1


@pytest.mark.parametrize(("state", "expected_count"), [("PENDING", 1), ("ACKNOWLEDGED", 0)])
def test_purchase_is_acknowledged_only_when_needed(google, device, state, expected_count):
    mock_subscription(google, device.user_id, acknowledgementState=f"ACKNOWLEDGEMENT_STATE_{state}")

    submit_token(device)

    assert google["acknowledge"].call_count == expected_count


def test_failed_acknowledgement_keeps_the_entitlement_and_asks_for_a_retry(google, client, device):
    mock_subscription(google, device.user_id, acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")
    google["acknowledge"].respond(500)

    assert send_notification(client).status_code == 503
    assert get_entitlement(device)["status"] == "active"


@pytest.mark.parametrize("status_code", [400, 404, 410])
def test_token_that_google_does_not_know_is_refused(google, device, status_code):
    mock_lookup(google).respond(status_code)

    assert submit_token(device).json()["code"] == "invalid_purchase"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a b"])
def test_malformed_token_is_refused_without_a_request(google, device, token):
    assert submit_token(device, token).json()["code"] == "invalid_purchase"
    assert google.calls.call_count == 0


def test_token_of_another_product_is_refused(google, device):
    line_item = {"productId": "other_plan", "expiryTime": "2090-01-01T00:00:00Z"}
    mock_subscription(google, device.user_id, lineItems=[line_item])

    assert submit_token(device).json()["code"] == "invalid_purchase"


def test_token_of_another_account_is_refused(google, device, sign_in):
    mock_subscription(google, device.user_id)

    response = submit_token(sign_in("other@example.com"))

    assert response.json()["code"] == "purchase_of_other_account"


@pytest.mark.parametrize(
    "outcome", [httpx.Response(503), httpx.Response(200, text="<html>"), httpx.ConnectTimeout("")]
)
def test_google_outage_answers_503(google, device, outcome):
    mock_lookup(google).mock(side_effect=[outcome])

    response = submit_token(device)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_replaced_token_grants_nothing(google, device, sign_in):
    other_device = sign_in("other@example.com")
    mock_subscription(google, device.user_id)
    mock_subscription(google, other_device.user_id, token="token-2", linkedPurchaseToken="token-1")
    submit_token(device)
    submit_token(other_device, "token-2")

    assert submit_token(device).json()["status"] == "expired"


def test_replacement_without_a_buyer_stays_with_the_same_account(google, client, device):
    mock_subscription(google, device.user_id, "EXPIRED", token="token-0")
    submit_token(device, "token-0")
    mock_subscription(google, None, linkedPurchaseToken="token-0")

    send_notification(client)

    assert get_entitlement(device)["status"] == "active"


def test_resubscription_in_the_play_store_goes_to_the_earlier_buyer(google, client, device):
    identifiers = {"obfuscatedExternalAccountId": device.user_id}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    mock_subscription(google, None, outOfAppPurchaseContext=context)

    send_notification(client)

    assert get_entitlement(device)["status"] == "active"


def test_renewal_notification_extends_the_entitlement(google, client, device):
    mock_subscription(google, device.user_id)
    submit_token(device)
    line_item = {"productId": "kroplik_yearly", "expiryTime": "2091-01-01T00:00:00Z"}
    mock_subscription(google, device.user_id, lineItems=[line_item])

    send_notification(client)

    assert get_entitlement(device)["expiresAt"] == "2091-01-01T00:00:00.000Z"


def test_refund_notification_ends_the_entitlement(google, client, device):
    mock_subscription(google, device.user_id)
    submit_token(device)
    mock_subscription(google, device.user_id, "EXPIRED")

    send_notification(client, "voidedPurchaseNotification")

    assert get_entitlement(device)["status"] == "expired"


def test_notification_that_google_does_not_confirm_changes_nothing(google, client, device):
    mock_subscription(google, device.user_id)
    submit_token(device)

    send_notification(client, "voidedPurchaseNotification")

    assert get_entitlement(device)["status"] == "active"


@pytest.mark.parametrize(
    "options", [{"event_name": "testNotification"}, {"package": "pl.other.app"}]
)
def test_unrelated_notification_is_accepted_without_a_request(google, client, options):
    assert send_notification(client, **options).status_code == 204
    assert google.calls.call_count == 0
