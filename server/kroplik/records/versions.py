"""The history of entries: every version that was replaced, lost a conflict or was purged."""

from uuid import UUID, uuid5

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.core.clock import get_current_time
from kroplik.records.models import EntryVersionRow
from kroplik.records.schemas import Entry, EntryVersion, VersionReason


async def save_version(
    session: AsyncSession, account_id: UUID, entry: Entry, reason: VersionReason
) -> None:
    await session.execute(
        insert(EntryVersionRow)
        .values(
            account_id=account_id,
            entry_id=entry.id,
            id=uuid5(entry.id, entry.model_dump_json()),
            reason=reason,
            recorded_at=get_current_time(),
            entry=entry.model_dump(mode="json"),
        )
        .on_conflict_do_nothing()
    )


async def has_versions(session: AsyncSession, account_id: UUID, entry_id: UUID) -> bool:
    query = exists().where(
        EntryVersionRow.account_id == account_id, EntryVersionRow.entry_id == entry_id
    )
    return bool(await session.scalar(select(query)))


async def list_versions(
    session: AsyncSession, account_id: UUID, entry_id: UUID
) -> list[EntryVersion]:
    rows = await session.scalars(
        select(EntryVersionRow)
        .where(EntryVersionRow.account_id == account_id, EntryVersionRow.entry_id == entry_id)
        .order_by(EntryVersionRow.recorded_at.desc())
    )
    return [EntryVersion.model_validate(row) for row in rows]
