"""Removes store subscriptions that no account needs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.billing.models import SubscriptionRow
from kroplik.core.clock import get_current_time


async def delete_account_subscriptions(session: AsyncSession, account_id: UUID) -> None:
    """Delete the account's subscriptions, except those that a replayed proof would revive.

    A proof that predates a refund or a replacement stays valid until its expiry date. Such a row
    remains, without its account, until `delete_expired_subscriptions` removes it.
    """
    is_ended_early = (
        SubscriptionRow.revoked_at.is_not(None) | SubscriptionRow.replaced_at.is_not(None)
    ) & (SubscriptionRow.expires_at > get_current_time())
    await session.execute(
        delete(SubscriptionRow).where(SubscriptionRow.account_id == account_id, ~is_ended_early)
    )


async def delete_expired_subscriptions(session: AsyncSession, now: datetime) -> None:
    """Delete the subscriptions that have no account and can no longer grant access."""
    paid_until = func.greatest(SubscriptionRow.expires_at, SubscriptionRow.grace_expires_at)
    await session.execute(
        delete(SubscriptionRow).where(SubscriptionRow.account_id.is_(None), paid_until < now)
    )
