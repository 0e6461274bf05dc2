"""Bearer tokens: a JWT that names a row of auth_sessions, so that it can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.changes import begin_change
from kroplik.auth.models import AuthSessionRow
from kroplik.core.clock import get_current_time
from kroplik.core.database import Database
from kroplik.core.errors import UnauthorizedError
from kroplik.settings import Settings

TOKEN_LIFETIME = timedelta(days=730)
ALGORITHM = "HS256"

_SELECT_ACCOUNT_ID = select(AuthSessionRow.account_id).where(
    AuthSessionRow.id == bindparam("auth_session_id")
)


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    auth_session_id: UUID


def issue_token(session: AsyncSession, settings: Settings, account_id: UUID) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIME
    row = AuthSessionRow(id=uuid4(), account_id=account_id, expires_at=expires_at)
    session.add(row)
    payload = {"sub": str(account_id), "jti": str(row.id), "exp": expires_at}
    return jwt.encode(payload, settings.jwt_secret.get_secret_value(), ALGORITHM)


async def authenticate_token(database: Database, settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
        claims = TokenClaims(UUID(payload["sub"]), UUID(payload["jti"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error

    # The connection returns to the pool before the handler runs, so no request holds two.
    async with database.autocommit_engine.connect() as connection:
        account_id = await connection.scalar(
            _SELECT_ACCOUNT_ID, {"auth_session_id": claims.auth_session_id}
        )
    if account_id != claims.account_id:
        raise UnauthorizedError
    return claims


async def revoke_token(session: AsyncSession, claims: TokenClaims) -> None:
    # The notification makes open WebSockets check their tokens again.
    await begin_change(session, claims.account_id)
    await session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == claims.auth_session_id))
