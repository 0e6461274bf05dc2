from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from kroplik.billing.errors import InvalidProofError
from kroplik.billing.schemas import StoreName
from kroplik.billing.subscription import VerifiedSubscription
from kroplik.billing.verifiers import StoreVerifiers
from kroplik.core.clock import get_current_time
from kroplik.core.schemas import Schema


class FakeProof(Schema):
    purchase_id: str
    account_id: UUID | None = None
    expires_at: AwareDatetime


class FakeStoreVerifier:
    """Trusts the unsigned JSON proof that the dev app's fake store writes."""

    def __init__(self, store: StoreName) -> None:
        self._store = store

    async def verify_purchase(self, proof: str) -> VerifiedSubscription:
        try:
            purchase = FakeProof.model_validate_json(proof)
        except ValidationError as error:
            raise InvalidProofError("proof is not the JSON of a fake purchase") from error
        now = get_current_time()
        return VerifiedSubscription(
            store=self._store,
            subscription_id=purchase.purchase_id,
            buyer_id=purchase.account_id,
            purchased_at=now,
            reported_at=now,
            expires_at=purchase.expires_at,
        )

    async def verify_notification(self, payload: str) -> VerifiedSubscription | None:
        return await self.verify_purchase(payload)

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        """A fake purchase never needs an acknowledgement."""


def create_fake_store_verifiers() -> StoreVerifiers:
    return StoreVerifiers(apple=FakeStoreVerifier("apple"), google=FakeStoreVerifier("google"))
