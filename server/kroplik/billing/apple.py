"""App Store transactions and Server Notifications V2. Both are verified offline."""

from collections.abc import Set
from dataclasses import replace
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime

from kroplik.billing.apple_jws import SignedPayload, decode_signed_payload
from kroplik.billing.errors import InvalidProofError
from kroplik.billing.settings import APP_ID, PRODUCT_ID
from kroplik.billing.subscription import VerifiedSubscription
from kroplik.core.schemas import Schema


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(Schema):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData = NotificationData()


class AppleVerifier:
    def __init__(self, root_certificate: x509.Certificate, environments: Set[str]) -> None:
        self._root_certificate = root_certificate
        self._environments = environments

    async def verify_purchase(self, proof: str) -> VerifiedSubscription:
        transaction = decode_signed_payload(proof, Transaction, self._root_certificate)
        if transaction.bundle_id != APP_ID:
            raise InvalidProofError(f"bundleId={transaction.bundle_id} is not {APP_ID}")
        if transaction.product_id != PRODUCT_ID:
            raise InvalidProofError(f"productId={transaction.product_id} is not {PRODUCT_ID}")
        if transaction.environment not in self._environments:
            raise InvalidProofError(f"environment={transaction.environment} is not accepted")

        return VerifiedSubscription(
            store="apple",
            subscription_id=transaction.original_transaction_id,
            buyer_id=transaction.app_account_token,
            purchased_at=transaction.purchase_date,
            reported_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            revoked_at=transaction.revocation_date,
        )

    async def verify_notification(self, payload: str) -> VerifiedSubscription | None:
        data = decode_signed_payload(payload, Notification, self._root_certificate).data
        if data.signed_transaction_info is None:
            return None
        subscription = await self.verify_purchase(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return subscription
        renewal = decode_signed_payload(
            data.signed_renewal_info, RenewalInfo, self._root_certificate
        )
        return replace(subscription, grace_expires_at=renewal.grace_period_expires_date)

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        """The App Store needs no server call: the app finishes the transaction."""
