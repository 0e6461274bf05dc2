"""The two calls to the Google Play Developer API, authorized as a service account."""

import logging
from datetime import timedelta
from typing import Literal

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, SecretStr, ValidationError

from kroplik.billing.errors import InvalidProofError, StoreUnavailableError
from kroplik.billing.settings import APP_ID, PRODUCT_ID
from kroplik.core.clock import get_current_time
from kroplik.core.schemas import Schema

PURCHASES_URL = (
    f"https://androidpublisher.googleapis.com/androidpublisher/v3/applications/{APP_ID}/purchases"
)
TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 4
ASSERTION_LIFETIME = timedelta(minutes=10)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}

logger = logging.getLogger(__name__)


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr


class AccessToken(BaseModel):
    access_token: str
    expires_in: timedelta


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(Schema):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class PlaySubscription(Schema):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


def build_unavailable_error(error: httpx.HTTPError | ValidationError) -> StoreUnavailableError:
    # The error's own text holds the URL, and with it the purchase token.
    cause = type(error).__name__
    if isinstance(error, httpx.HTTPStatusError):
        cause = f"status {error.response.status_code}"
    logger.warning("The Google Play Developer API failed: %s", cause)
    return StoreUnavailableError(f"The Google Play Developer API failed: {cause}")


class PlayClient:
    """`purchase_token` must be safe to put in a URL path."""

    def __init__(self, service_account: ServiceAccount) -> None:
        self._service_account = service_account
        self._client = httpx.AsyncClient(timeout=TIMEOUT_SECONDS)
        self._access_token = ""
        self._renew_token_at = get_current_time()

    async def fetch_subscription(self, purchase_token: str) -> PlaySubscription:
        try:
            response = await self._send("GET", f"subscriptionsv2/tokens/{purchase_token}")
            if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
                raise InvalidProofError(f"Google Play knows no such purchase of {APP_ID}")
            return PlaySubscription.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise build_unavailable_error(error) from None

    async def acknowledge_subscription(self, purchase_token: str) -> None:
        path = f"subscriptions/{PRODUCT_ID}/tokens/{purchase_token}:acknowledge"
        try:
            (await self._send("POST", path)).raise_for_status()
        except (httpx.HTTPError, ValidationError) as error:
            raise build_unavailable_error(error) from None

    async def _send(self, method: Literal["GET", "POST"], path: str) -> httpx.Response:
        if get_current_time() >= self._renew_token_at:
            await self._renew_access_token()
        headers = {"Authorization": f"Bearer {self._access_token}"}
        return await self._client.request(method, f"{PURCHASES_URL}/{path}", headers=headers)

    async def _renew_access_token(self) -> None:
        """Exchange a signed assertion for an access token (RFC 7523)."""
        now = get_current_time()
        claims = {
            "iss": self._service_account.client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        private_key = self._service_account.private_key.get_secret_value()
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, private_key, algorithm="RS256"),
        }
        response = await self._client.post(TOKEN_URL, data=form)
        token = AccessToken.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        self._renew_token_at = now + token.expires_in - TOKEN_RENEWAL_MARGIN
