"""Google Play purchase tokens and real-time developer notifications."""

import re
from base64 import b64decode
from uuid import UUID

from kroplik.billing.errors import InvalidProofError, PurchasePendingError
from kroplik.billing.google_client import PlayClient, PlaySubscription
from kroplik.billing.settings import APP_ID, PRODUCT_ID
from kroplik.billing.subscription import VerifiedSubscription
from kroplik.core.clock import get_current_time
from kroplik.core.schemas import Schema

PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class PurchaseEvent(Schema):
    purchase_token: str


class DeveloperNotification(Schema):
    package_name: str
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None


def find_buyer_id(subscription: PlaySubscription) -> UUID | None:
    """A resubscription in the Play Store names only the buyer of the expired subscription."""
    current = subscription.external_account_identifiers
    expired = subscription.out_of_app_purchase_context.expired_external_account_identifiers
    account_id = current.obfuscated_external_account_id or expired.obfuscated_external_account_id
    try:
        return UUID(account_id or "")
    except ValueError:
        return None


class GoogleVerifier:
    def __init__(self, client: PlayClient) -> None:
        self._client = client

    async def verify_purchase(self, proof: str) -> VerifiedSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidProofError("proof is not a Google Play purchase token")
        requested_at = get_current_time()
        subscription = await self._client.fetch_subscription(proof)

        item = next((i for i in subscription.line_items if i.product_id == PRODUCT_ID), None)
        if item is None:
            raise InvalidProofError(f"The purchase has no productId={PRODUCT_ID}")
        state = subscription.subscription_state
        if state in UNPAID_STATES or subscription.start_time is None or item.expiry_time is None:
            raise PurchasePendingError

        is_entitled = state in ENTITLED_STATES
        is_acknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return VerifiedSubscription(
            store="google",
            subscription_id=proof,
            buyer_id=find_buyer_id(subscription),
            purchased_at=subscription.start_time,
            reported_at=requested_at,
            expires_at=item.expiry_time,
            revoked_at=None if is_entitled else requested_at,
            replaced_subscription_id=subscription.linked_purchase_token,
            needs_acknowledgement=is_entitled and not is_acknowledged,
        )

    async def verify_notification(self, payload: str) -> VerifiedSubscription | None:
        """The notification is unsigned, so it only names the token to look up at Google.

        Pub/Sub redelivers a refused message for days, so only an outage raises an error.
        """
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(payload))
        except ValueError:
            return None
        event = notification.subscription_notification or notification.voided_purchase_notification
        if event is None or notification.package_name != APP_ID:
            return None
        try:
            return await self.verify_purchase(event.purchase_token)
        except (InvalidProofError, PurchasePendingError):
            return None

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        await self._client.acknowledge_subscription(subscription.subscription_id)
