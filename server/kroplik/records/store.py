"""Reads and writes one record type, without any of the rules of sync."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, delete, insert, inspect, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.core.database import Base
from kroplik.records.mapping import build_json_object, flatten_record, select_wire_fields
from kroplik.records.models import (
    ContractorRow,
    EntryRow,
    MyProductRow,
    PlotRow,
    PurchaseRow,
    RecordRow,
)
from kroplik.records.schemas import Contractor, Entry, MyProduct, Plot, Purchase, Record

RecordT = TypeVar("RecordT", bound=Record)
RowsByModel = dict[type[Base], list[dict[str, Any]]]


async def insert_rows(session: AsyncSession, rows_by_model: RowsByModel) -> None:
    connection = await session.connection()
    for model, rows in rows_by_model.items():
        await connection.execute(insert(model), rows)


class RecordStore(Generic[RecordT]):
    def __init__(self, wire_name: str, schema: type[RecordT], model: type[RecordRow]) -> None:
        self.wire_name = wire_name
        self.schema = schema
        self.model = model
        self._key_condition = (model.account_id == bindparam("key_account_id")) & (
            model.id == bindparam("key_id")
        )
        self._select_json = select(
            cast(build_json_object(select_wire_fields(model).where(self._key_condition)), Text)
        )

    async def find_record(
        self, session: AsyncSession, account_id: UUID, record_id: UUID
    ) -> RecordT | None:
        key = {"key_account_id": account_id, "key_id": record_id}
        text = await session.scalar(self._select_json, key)
        return self.schema.model_validate_json(text) if text else None

    async def insert_records(
        self, session: AsyncSession, account_id: UUID, changes: Iterable[tuple[RecordT, datetime]]
    ) -> None:
        """Insert new records, each given with its change time."""
        await insert_rows(session, self._build_rows(account_id, changes))

    async def update_record(
        self, session: AsyncSession, account_id: UUID, record: RecordT, changed_at: datetime
    ) -> None:
        rows_by_model = self._build_rows(account_id, [(record, changed_at)])
        [row] = rows_by_model.pop(self.model)
        connection = await session.connection()
        await connection.execute(
            update(self.model).where(self._key_condition),
            {**row, "key_account_id": account_id, "key_id": record.id},
        )
        for relationship in inspect(self.model).relationships:
            nested_model = relationship.mapper.class_
            await connection.execute(
                delete(nested_model).where(
                    nested_model.account_id == account_id, nested_model.record_id == record.id
                )
            )
        await insert_rows(session, rows_by_model)

    def _build_rows(
        self, account_id: UUID, changes: Iterable[tuple[RecordT, datetime]]
    ) -> RowsByModel:
        rows_by_model: RowsByModel = defaultdict(list)
        for record, changed_at in changes:
            values = {"account_id": account_id, "record_id": record.id, "changed_at": changed_at}
            for model, row in flatten_record(self.model, record, values):
                rows_by_model[model].append(row)
        return rows_by_model


ENTRIES = RecordStore("entries", Entry, EntryRow)
PLOTS = RecordStore("plots", Plot, PlotRow)
PRODUCTS = RecordStore("products", MyProduct, MyProductRow)
PURCHASES = RecordStore("purchases", Purchase, PurchaseRow)
CONTRACTORS = RecordStore("contractors", Contractor, ContractorRow)

RECORD_STORES: list[RecordStore[Any]] = [ENTRIES, PLOTS, PRODUCTS, PURCHASES, CONTRACTORS]
