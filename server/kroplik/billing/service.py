"""Binds verified subscriptions to accounts and derives their entitlements."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.entitlements import set_entitlement
from kroplik.accounts.models import AccountRow
from kroplik.billing.errors import PurchaseOwnerError
from kroplik.billing.models import SubscriptionRow
from kroplik.billing.subscription import StoreVerifier, VerifiedSubscription
from kroplik.core.clock import get_current_time
from kroplik.core.database import Database

BILLING_LOCK_NAME = "store_subscriptions"


async def get_or_create_row(
    session: AsyncSession, subscription: VerifiedSubscription, subscription_id: str
) -> SubscriptionRow:
    row = await session.get(SubscriptionRow, (subscription.store, subscription_id))
    if row is None:
        row = SubscriptionRow(
            store=subscription.store,
            subscription_id=subscription_id,
            purchased_at=subscription.purchased_at,
            reported_at=subscription.reported_at,
            expires_at=subscription.expires_at,
        )
        session.add(row)
    return row


async def apply_report(
    session: AsyncSession, row: SubscriptionRow, subscription: VerifiedSubscription
) -> None:
    # Only notifications name the grace period, so a report without one does not clear it.
    grace_dates = filter(None, [row.grace_expires_at, subscription.grace_expires_at])
    row.grace_expires_at = max(grace_dates, default=None)

    if (subscription.purchased_at, subscription.reported_at) < (row.purchased_at, row.reported_at):
        return
    row.purchased_at = subscription.purchased_at
    row.reported_at = subscription.reported_at
    row.expires_at = subscription.expires_at
    row.revoked_at = subscription.revoked_at
    # Apple reuses the subscription id when its user pays again from another Kroplik account.
    existing_buyer_id = await session.scalar(
        select(AccountRow.id).where(AccountRow.id == subscription.buyer_id)
    )
    row.account_id = existing_buyer_id or row.account_id


async def update_entitlement(session: AsyncSession, account_id: UUID) -> None:
    rows = await session.scalars(
        select(SubscriptionRow).where(SubscriptionRow.account_id == account_id)
    )
    expires_at = max((row.access_ends_at for row in rows), default=None)
    is_active = expires_at is not None and expires_at > get_current_time()
    await set_entitlement(session, account_id, "active" if is_active else "expired", expires_at)


async def record_subscription(
    session: AsyncSession, subscription: VerifiedSubscription, caller_id: UUID | None
) -> UUID | None:
    """Store `subscription`, update every affected entitlement and return the owner's id.

    The owner is the buyer; if that account is unknown or deleted, the first caller to present it.
    """
    # Reports are rare and may involve two accounts, so one lock serializes all of them.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(BILLING_LOCK_NAME))))

    row = await get_or_create_row(session, subscription, subscription.subscription_id)
    affected_ids = {row.account_id}
    await apply_report(session, row, subscription)

    if subscription.replaced_subscription_id:
        old_row = await get_or_create_row(
            session, subscription, subscription.replaced_subscription_id
        )
        old_row.replaced_at = subscription.purchased_at
        row.account_id = row.account_id or old_row.account_id
        affected_ids.add(old_row.account_id)

    row.account_id = row.account_id or caller_id
    if caller_id is not None and row.account_id != caller_id:
        raise PurchaseOwnerError

    for account_id in filter(None, affected_ids | {row.account_id}):
        await update_entitlement(session, account_id)
    return row.account_id


async def grant_subscription(
    database: Database,
    verifier: StoreVerifier,
    subscription: VerifiedSubscription,
    caller_id: UUID | None = None,
) -> None:
    """Record `subscription`, and acknowledge it to the store once that is committed."""
    async with database.begin_transaction() as session:
        owner_id = await record_subscription(session, subscription, caller_id)
    if owner_id is not None and subscription.needs_acknowledgement:
        await verifier.acknowledge_purchase(subscription)
