from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.changes import begin_change
from kroplik.accounts.models import EntitlementRow
from kroplik.accounts.schemas import Entitlement, EntitlementStatus
from kroplik.core.clock import get_current_time
from kroplik.core.errors import ApiError

TRIAL_ENTRY_LIMIT = 3


def build_entitlement(row: EntitlementRow) -> Entitlement:
    """Return the entitlement as of now: a subscription expires without any write."""
    has_lapsed = row.expires_at is not None and row.expires_at <= get_current_time()
    return Entitlement(
        status="expired" if row.status == "active" and has_lapsed else row.status,
        expires_at=row.expires_at,
        entries_used=row.entries_used,
    )


async def get_entitlement(session: AsyncSession, account_id: UUID) -> Entitlement:
    return build_entitlement(await session.get_one(EntitlementRow, account_id))


async def set_entitlement(
    session: AsyncSession, account_id: UUID, status: EntitlementStatus, expires_at: datetime | None
) -> Entitlement:
    await begin_change(session, account_id)
    row = await session.get_one(EntitlementRow, account_id, populate_existing=True)
    row.status = status
    row.expires_at = expires_at
    return build_entitlement(row)


async def count_new_entry(session: AsyncSession, account_id: UUID) -> None:
    """Add one to entries_used, or raise 402, which rolls the transaction back."""
    rows = await session.scalars(
        update(EntitlementRow)
        .where(EntitlementRow.account_id == account_id)
        .values(entries_used=EntitlementRow.entries_used + 1)
        .returning(EntitlementRow)
    )
    entitlement = build_entitlement(rows.one())
    if entitlement.status != "active" and entitlement.entries_used > TRIAL_ENTRY_LIMIT:
        raise ApiError(
            402,
            "trial_limit_reached",
            f"An account without an active subscription may create {TRIAL_ENTRY_LIMIT} entries",
        )
