"""Handlers open their own transactions, so no connection is held during a call to a store."""

from fastapi import APIRouter

from kroplik.accounts.entitlements import get_entitlement
from kroplik.accounts.schemas import Entitlement
from kroplik.billing.schemas import AppleNotification, GoogleNotification, StorePurchase
from kroplik.billing.service import grant_subscription
from kroplik.dependencies import AccountIdDep, DatabaseDep, ServicesDep

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/purchases")
async def submit_store_purchase(
    body: StorePurchase, account_id: AccountIdDep, database: DatabaseDep, services: ServicesDep
) -> Entitlement:
    """Verify a signed transaction or a purchase token, and bind it to the caller's account."""
    verifier = services.store_verifiers.get_verifier(body.store)
    subscription = await verifier.verify_purchase(body.proof)
    await grant_subscription(database, verifier, subscription, account_id)
    async with database.begin_transaction() as session:
        return await get_entitlement(session, account_id)


@router.post("/apple/notifications", status_code=204)
async def receive_apple_notification(
    body: AppleNotification, database: DatabaseDep, services: ServicesDep
) -> None:
    """Receive an App Store Server Notification V2."""
    verifier = services.store_verifiers.get_verifier("apple")
    if subscription := await verifier.verify_notification(body.signed_payload):
        await grant_subscription(database, verifier, subscription)


@router.post("/google/notifications", status_code=204)
async def receive_google_notification(
    body: GoogleNotification, database: DatabaseDep, services: ServicesDep
) -> None:
    """Receive a Google Play real-time developer notification from a Pub/Sub push subscription."""
    verifier = services.store_verifiers.get_verifier("google")
    if subscription := await verifier.verify_notification(body.message.data):
        await grant_subscription(database, verifier, subscription)
