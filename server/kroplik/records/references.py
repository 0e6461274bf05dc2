"""Checks that a record refers only to records of its own account."""

from collections.abc import Collection, Iterable
from contextlib import suppress
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.core.errors import ApiError
from kroplik.records.models import ContractorRow, MyProductRow, PlotRow, RecordRow
from kroplik.records.schemas import Entry


class UnknownReferenceError(ApiError):
    def __init__(self, field_path: str) -> None:
        super().__init__(
            422,
            "unknown_reference",
            f"{field_path} refers to a record that this account does not have",
            fields={field_path: "unknown_reference"},
        )


async def check_record_ids(
    session: AsyncSession,
    account_id: UUID,
    model: type[RecordRow],
    record_ids: Collection[UUID],
    field_path: str,
) -> None:
    if not record_ids:
        return
    found_count = await session.scalar(
        select(func.count()).where(model.account_id == account_id, model.id.in_(record_ids))
    )
    if found_count != len(set(record_ids)):
        raise UnknownReferenceError(field_path)


async def check_product_refs(
    session: AsyncSession, account_id: UUID, product_refs: Iterable[str], field_path: str
) -> None:
    """Refuse the id of another account's product.

    Any other text passes: it may name a register product or a purged one, and the record
    carries the product's name.
    """
    product_ids = []
    for product_ref in product_refs:
        with suppress(ValueError):
            product_ids.append(UUID(product_ref))
    if not product_ids:
        return
    foreign_id = await session.scalar(
        select(MyProductRow.id)
        .where(MyProductRow.id.in_(product_ids))
        .group_by(MyProductRow.id)
        .having(func.bool_and(MyProductRow.account_id != account_id))
    )
    if foreign_id is not None:
        raise UnknownReferenceError(field_path)


async def check_entry_references(session: AsyncSession, account_id: UUID, entry: Entry) -> None:
    await check_record_ids(session, account_id, PlotRow, entry.plot_ids, "plotIds")
    if entry.contractor_id:
        contractor_ids = [entry.contractor_id]
        await check_record_ids(session, account_id, ContractorRow, contractor_ids, "contractorId")
    if entry.treatment:
        plot_ids = {plot.plot_id for plot in entry.treatment.treated_plots} - set(entry.plot_ids)
        await check_record_ids(session, account_id, PlotRow, plot_ids, "treatment.treatedPlots")
        product_refs = [line.product_ref for line in entry.treatment.product_lines]
        await check_product_refs(session, account_id, product_refs, "treatment.productLines")
