"""The daily job that removes soft-deleted records and other expired rows."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, exists, func, select, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kroplik.accounts.models import AccountRow
from kroplik.auth.codes import RATE_LIMIT_WINDOW
from kroplik.auth.models import AuthSessionRow, SignInCodeRow
from kroplik.billing.retention import delete_expired_subscriptions
from kroplik.core.clock import get_current_time
from kroplik.core.database import Database
from kroplik.records.models import (
    ContractorRow,
    EntryRow,
    EntryVersionRow,
    MyProductRow,
    PlotRow,
    PurchaseRow,
    RecordRow,
    TreatedPlotRow,
)
from kroplik.records.store import ENTRIES, RECORD_STORES
from kroplik.records.versions import save_version

SOFT_DELETE_PERIOD = timedelta(days=30)
# The law requires a treatment record for three years.
PURGED_HISTORY_PERIOD = timedelta(days=3 * 366)

logger = logging.getLogger(__name__)

_quarter = aliased(PlotRow)
_IS_PLOT_UNUSED = (
    ~exists().where(
        EntryRow.account_id == PlotRow.account_id, PlotRow.id == any_(EntryRow.plot_ids)
    )
    & ~exists().where(
        TreatedPlotRow.account_id == PlotRow.account_id, TreatedPlotRow.plot_id == PlotRow.id
    )
    & ~exists().where(_quarter.account_id == PlotRow.account_id, _quarter.parent_id == PlotRow.id)
)
_IS_CONTRACTOR_UNUSED = ~exists().where(
    EntryRow.account_id == ContractorRow.account_id, EntryRow.contractor_id == ContractorRow.id
)
# Referring rows go first. A deleted record stays while another row still refers to it.
_PURGE_STEPS: list[tuple[type[RecordRow], list[ColumnElement[bool]]]] = [
    (EntryRow, []),
    (PurchaseRow, []),
    (MyProductRow, []),
    (ContractorRow, [_IS_CONTRACTOR_UNUSED]),
    (PlotRow, [_IS_PLOT_UNUSED, PlotRow.parent_id.is_not(None)]),
    (PlotRow, [_IS_PLOT_UNUSED, PlotRow.parent_id.is_(None)]),
]


def build_expiry_condition(model: type[RecordRow], cutoff: datetime) -> ColumnElement[bool]:
    # changed_at, not the device's deleted_at: a delete may be uploaded weeks after it was made.
    return model.deleted_at.is_not(None) & (model.changed_at < cutoff)


async def archive_entries(session: AsyncSession, account_id: UUID, cutoff: datetime) -> None:
    entry_ids = await session.scalars(
        select(EntryRow.id).where(
            EntryRow.account_id == account_id, build_expiry_condition(EntryRow, cutoff)
        )
    )
    for entry_id in entry_ids.all():
        if entry := await ENTRIES.find_record(session, account_id, entry_id):
            await save_version(session, account_id, entry, "purged")


async def purge_account(session: AsyncSession, account_id: UUID, cutoff: datetime) -> int:
    account = await session.get(AccountRow, account_id, with_for_update=True)
    if account is None:
        return 0
    await archive_entries(session, account_id, cutoff)

    change_times: list[datetime] = []
    for model, conditions in _PURGE_STEPS:
        change_times += await session.scalars(
            delete(model)
            .where(model.account_id == account_id, build_expiry_condition(model, cutoff))
            .where(*conditions)
            .returning(model.changed_at)
        )
    account.purged_through = max(
        filter(None, [account.purged_through, *change_times]), default=None
    )
    return len(change_times)


async def delete_expired_rows(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(SignInCodeRow).where(SignInCodeRow.created_at < now - RATE_LIMIT_WINDOW)
    )
    await session.execute(delete(AuthSessionRow).where(AuthSessionRow.expires_at < now))
    await delete_expired_subscriptions(session, now)

    version = aliased(EntryVersionRow)
    has_entry = exists().where(
        EntryRow.account_id == version.account_id, EntryRow.id == version.entry_id
    )
    expired_histories = (
        select(version.account_id, version.entry_id)
        .where(~has_entry)
        .group_by(version.account_id, version.entry_id)
        .having(func.max(version.recorded_at) < now - PURGED_HISTORY_PERIOD)
    )
    entry_key = tuple_(EntryVersionRow.account_id, EntryVersionRow.entry_id)
    await session.execute(delete(EntryVersionRow).where(entry_key.in_(expired_histories)))


async def purge_deleted_records(database: Database) -> int:
    """Remove the records deleted more than SOFT_DELETE_PERIOD ago, and return their count."""
    now = get_current_time()
    cutoff = now - SOFT_DELETE_PERIOD
    account_queries = [
        select(store.model.account_id).where(build_expiry_condition(store.model, cutoff))
        for store in RECORD_STORES
    ]
    async with database.begin_transaction() as session:
        await delete_expired_rows(session, now)
        account_ids = (await session.scalars(union(*account_queries))).all()

    purged_count = 0
    for account_id in account_ids:
        # One transaction an account keeps each account lock short.
        async with database.begin_transaction() as session:
            purged_count += await purge_account(session, account_id, cutoff)
    logger.info("Purge finished", extra={"fields": {"purgedCount": purged_count}})
    return purged_count
