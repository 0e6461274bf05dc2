"""Builds a page of GET /sync. PostgreSQL writes the records' JSON; Python only joins it."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, exists, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.entitlements import build_entitlement
from kroplik.accounts.models import AccountRow, ChangeTimeRow, EntitlementRow, ProfileRow
from kroplik.accounts.schemas import Profile
from kroplik.core.errors import UnauthorizedError
from kroplik.records.mapping import build_json_array, select_wire_fields
from kroplik.records.store import RECORD_STORES
from kroplik.sync.cursor import Cursor, format_cursor
from kroplik.sync.schemas import SyncPageHeader

START_POSITION = datetime(1970, 1, 1, tzinfo=UTC)

_SELECT_ACCOUNT = (
    select(AccountRow, EntitlementRow, ProfileRow)
    .join_from(AccountRow, EntitlementRow)
    .outerjoin_from(AccountRow, ProfileRow)
    .where(AccountRow.id == bindparam("account_id"))
)
_pending_changes = union_all(
    *(
        select(store.model.changed_at).where(
            store.model.account_id == bindparam("account_id"),
            store.model.changed_at > bindparam("position"),
        )
        for store in RECORD_STORES
    )
).subquery()
_SELECT_PAGE_BOUNDS = select(
    select(func.count()).select_from(_pending_changes).scalar_subquery(),
    select(_pending_changes.c.changed_at)
    .order_by(_pending_changes.c.changed_at)
    .offset(bindparam("last_index"))
    .limit(1)
    .scalar_subquery(),
)
SELECT_RECORD_ARRAYS = select(
    *(
        cast(
            build_json_array(
                select_wire_fields(store.model)
                .where(
                    store.model.account_id == bindparam("account_id"),
                    store.model.changed_at > bindparam("position"),
                    store.model.changed_at <= bindparam("page_end"),
                )
                .order_by(store.model.changed_at)
            ),
            Text,
        )
        for store in RECORD_STORES
    )
)


async def is_from_lost_history(session: AsyncSession, account: AccountRow, cursor: Cursor) -> bool:
    """Tell whether `cursor` was issued after the backup that the database was restored from."""
    if cursor.checkpoint is None or cursor.checkpoint == account.changed_at:
        return False
    was_issued = exists().where(
        ChangeTimeRow.account_id == account.id, ChangeTimeRow.changed_at == cursor.checkpoint
    )
    return not await session.scalar(select(was_issued))


def has_missed_purged_deletes(account: AccountRow, cursor: Cursor) -> bool:
    checkpoint = cursor.checkpoint or cursor.position
    return account.purged_through is not None and checkpoint < account.purged_through


def join_page(header: SyncPageHeader, record_arrays: list[str]) -> str:
    members = [
        f'"{store.wire_name}":{array}'
        for store, array in zip(RECORD_STORES, record_arrays, strict=True)
    ]
    return ",".join([header.model_dump_json().removesuffix("}"), *members]) + "}"


async def build_page(
    session: AsyncSession, account_id: UUID, cursor: Cursor | None, page_size: int
) -> str:
    """Return a SyncPage as JSON text. `session` must read one snapshot (REPEATABLE READ)."""
    row = (await session.execute(_SELECT_ACCOUNT, {"account_id": account_id})).one_or_none()
    if row is None:
        raise UnauthorizedError
    account, entitlement, profile = row

    is_restored = cursor is not None and await is_from_lost_history(session, account, cursor)
    is_full_resync = False
    if cursor is None or is_restored or has_missed_purged_deletes(account, cursor):
        is_full_resync = True
        cursor = Cursor(START_POSITION, checkpoint=account.changed_at)

    page_end = account.changed_at
    remaining_count = 0
    record_arrays = ["[]"] * len(RECORD_STORES)
    if cursor.position < account.changed_at:
        parameters = {"account_id": account_id, "position": cursor.position}
        bounds = await session.execute(
            _SELECT_PAGE_BOUNDS, {**parameters, "last_index": page_size - 1}
        )
        pending_count, last_change_time = bounds.one()
        if pending_count > page_size:
            page_end, remaining_count = last_change_time, pending_count - page_size
        arrays = await session.execute(SELECT_RECORD_ARRAYS, {**parameters, "page_end": page_end})
        record_arrays = list(arrays.one())

    header = SyncPageHeader(
        profile=Profile.model_validate(profile) if profile else None,
        entitlement=build_entitlement(entitlement),
        next_since=format_cursor(page_end, max(page_end, cursor.checkpoint or page_end)),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        is_full_resync=is_full_resync,
        is_server_restored=is_restored,
    )
    return join_page(header, record_arrays)
