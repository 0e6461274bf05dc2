"""The store-independent view of a subscription, and the protocol of each store's verifier."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from kroplik.billing.schemas import StoreName


@dataclass(frozen=True, kw_only=True)
class VerifiedSubscription:
    store: StoreName
    # Constant across renewals: Apple's originalTransactionId, or Google's purchase token.
    subscription_id: str
    # The account that the app named when it started the purchase.
    buyer_id: UUID | None
    # (purchased_at, reported_at) orders the reports of one subscription, which repeat and arrive
    # out of order. A late report of an earlier year's transaction must not replace this year's.
    purchased_at: datetime
    reported_at: datetime
    expires_at: datetime
    grace_expires_at: datetime | None = None
    revoked_at: datetime | None = None
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False


class StoreVerifier(Protocol):
    async def verify_purchase(self, proof: str) -> VerifiedSubscription:
        """Raise InvalidProofError, PurchasePendingError or StoreUnavailableError on failure."""

    async def verify_notification(self, payload: str) -> VerifiedSubscription | None:
        """Return None for a notification that changes no subscription of this app."""

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        """Tell the store that the subscription was granted."""
