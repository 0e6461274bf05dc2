from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.auth.models import AuthSessionRow
from kroplik.auth.tokens import TokenClaims
from kroplik.core.errors import UnauthorizedError
from kroplik.push.models import PushTokenRow
from kroplik.push.schemas import PushToken


async def save_push_token(session: AsyncSession, claims: TokenClaims, push: PushToken) -> None:
    """Make `push` the only push token of the caller's device, taking it from any earlier owner."""
    # The lock keeps a concurrent sign-out from deleting the row that the token refers to.
    if await session.get(AuthSessionRow, claims.auth_session_id, with_for_update=True) is None:
        raise UnauthorizedError
    await session.execute(
        delete(PushTokenRow).where(PushTokenRow.auth_session_id == claims.auth_session_id)
    )
    values = {
        "platform": push.platform,
        "account_id": claims.account_id,
        "auth_session_id": claims.auth_session_id,
    }
    await session.execute(
        insert(PushTokenRow)
        .values(token=push.token, **values)
        .on_conflict_do_update(index_elements=[PushTokenRow.token], set_=values)
    )
