"""Dependency aliases for route handlers."""

from collections.abc import AsyncIterator
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.auth.tokens import TokenClaims, authenticate_token
from kroplik.core.database import Database
from kroplik.core.errors import UnauthorizedError
from kroplik.services import Services
from kroplik.settings import Settings

# The getters are coroutines because FastAPI runs plain functions in its thread pool.


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
DatabaseDep = Annotated[Database, Depends(get_database)]


async def begin_transaction(database: DatabaseDep) -> AsyncIterator[AsyncSession]:
    async with database.begin_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a 2xx means a durable write.
SessionDep = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]


async def authenticate_request(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    database: DatabaseDep,
    settings: SettingsDep,
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(database, settings, credentials.credentials)


TokenClaimsDep = Annotated[TokenClaims, Depends(authenticate_request)]


async def get_account_id(claims: TokenClaimsDep) -> UUID:
    return claims.account_id


AccountIdDep = Annotated[UUID, Depends(get_account_id)]
