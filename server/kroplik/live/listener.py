"""Delivers PostgreSQL's change notifications to the WebSockets of this process."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from kroplik.accounts.changes import CHANGE_CHANNEL
from kroplik.core.database import CONNECT_TIMEOUT_SECONDS

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_account: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def watch_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account changes."""
        event = asyncio.Event()
        events = self._events_by_account.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account[str(account_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while no connection listened are lost.
            for account_id in self._events_by_account:
                self._notify_subscribers(account_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account.get(account_id, ()):
            event.set()
