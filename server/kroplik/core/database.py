"""The connection pool, and the base class of all tables."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar, TypeVar, get_args
from uuid import UUID

from sqlalchemy import URL, DateTime, Enum, MetaData, Numeric, Text, Uuid, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from kroplik.settings import DatabaseSettings, read_settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8
CONNECT_ARGUMENTS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # JIT compilation of a sync page takes longer than its execution.
    "options": "-c timezone=UTC -c jit=off",
}

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Decimal: Numeric,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
    }


def build_enum_type(literal_type: object, name: str) -> Enum:
    """Return a text column type with a CHECK constraint on the values of `literal_type`."""
    return Enum(
        *get_args(literal_type), name=name, native_enum=False, create_constraint=True, length=20
    )


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            # Statement parameters hold entry contents, which must not reach the logs.
            hide_parameters=True,
            connect_args=CONNECT_ARGUMENTS,
        )
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits on exit, and rolls back on an exception."""
        return self._create_session.begin()

    async def close(self) -> None:
        await self.engine.dispose()


def run_job(
    job: Callable[[Database], Awaitable[ResultT]], settings: DatabaseSettings | None = None
) -> ResultT:
    """Run `job` from synchronous code. Without `settings`, read them from the environment."""

    async def run_and_close() -> ResultT:
        database = Database(settings or read_settings(DatabaseSettings))
        try:
            return await job(database)
        finally:
            await database.close()

    return asyncio.run(run_and_close())
