"""The account lock, under which every write takes its place in the sync order."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.models import AccountRow, ChangeTimeRow
from kroplik.core.clock import get_current_time
from kroplik.core.errors import UnauthorizedError

CHANGE_CHANNEL = "account_changed"
CHANGE_TIME_STEP = timedelta(microseconds=1)

_advanced_account = (
    update(AccountRow)
    .where(AccountRow.id == bindparam("target_id"))
    .values(changed_at=func.greatest(bindparam("now"), AccountRow.changed_at + CHANGE_TIME_STEP))
    .returning(AccountRow.id, AccountRow.changed_at)
    .cte()
)
_logged_change = (
    insert(ChangeTimeRow)
    .from_select(["account_id", "changed_at"], select(_advanced_account))
    .returning(ChangeTimeRow.account_id, ChangeTimeRow.changed_at)
    .cte()
)
_BEGIN_CHANGE = select(
    _logged_change.c.changed_at,
    func.pg_notify(CHANGE_CHANNEL, cast(_logged_change.c.account_id, Text)),
)


async def begin_change(session: AsyncSession, account_id: UUID) -> datetime:
    """Lock the account row until commit, and return a change time later than all earlier ones.

    The lock makes change times commit in order, so a cursor never passes an uncommitted row.
    The account's WebSockets are notified on commit.
    """
    changed_at: datetime | None = await session.scalar(
        _BEGIN_CHANGE, {"target_id": account_id, "now": get_current_time()}
    )
    if changed_at is None:
        # The account was deleted after the request was authenticated.
        raise UnauthorizedError
    return changed_at
