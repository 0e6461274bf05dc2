"""The write path of all five record types."""

from typing import cast
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.changes import begin_change
from kroplik.accounts.entitlements import count_new_entry
from kroplik.records.plots import apply_plot_deletion, check_parent, restore_deleted_plots
from kroplik.records.references import check_entry_references, check_product_refs
from kroplik.records.schemas import Entry, Plot, Purchase, Record, VersionReason
from kroplik.records.store import RecordStore, RecordT
from kroplik.records.versions import has_versions, save_version
from kroplik.sync.conflicts import resolve_conflict


async def save_record(
    session: AsyncSession, account_id: UUID, store: RecordStore[RecordT], incoming: RecordT
) -> RecordT:
    """Store `incoming` unless a later version exists, and return the version that won."""
    changed_at = await begin_change(session, account_id)
    await check_references(session, account_id, incoming)
    stored = await store.find_record(session, account_id, incoming.id)
    resolution = resolve_conflict(stored, incoming)
    winner = resolution.winner

    if stored is None:
        # A purged entry has versions, and was counted when it was first inserted.
        if isinstance(winner, Entry) and not await has_versions(session, account_id, winner.id):
            await count_new_entry(session, account_id)
        await store.insert_records(session, account_id, [(winner, changed_at)])
    else:
        # A repeated or losing write also gets a change time, so that the device finds every
        # acknowledged record in its next pull.
        await store.update_record(session, account_id, winner, changed_at)

    if isinstance(resolution.loser, Entry):
        reason: VersionReason = "conflict" if winner is stored else "replaced"
        await save_version(session, account_id, resolution.loser, reason)

    if isinstance(winner, Plot) and winner.deleted_at:
        return cast(RecordT, await apply_plot_deletion(session, account_id, winner))
    await restore_deleted_plots(session, account_id, get_required_plot_ids(winner))
    return winner


async def check_references(session: AsyncSession, account_id: UUID, record: Record) -> None:
    match record:
        case Entry():
            await check_entry_references(session, account_id, record)
        case Plot():
            await check_parent(session, account_id, record)
        case Purchase():
            await check_product_refs(session, account_id, [record.product_ref], "productRef")


def get_required_plot_ids(record: Record) -> list[UUID]:
    """Return the plots that cannot stay deleted while `record` exists."""
    match record:
        case Entry(deleted_at=None):
            return record.plot_ids
        case Plot(deleted_at=None, parent_id=UUID() as parent_id):
            return [parent_id]
        case _:
            return []
