"""Keeps plots consistent with their quarters and entries when offline edits cross."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.changes import begin_change
from kroplik.core.errors import ApiError
from kroplik.records.models import EntryRow, PlotRow
from kroplik.records.references import UnknownReferenceError
from kroplik.records.schemas import Plot
from kroplik.records.store import PLOTS
from kroplik.sync.conflicts import get_next_update_time


async def list_quarter_ids(session: AsyncSession, account_id: UUID, plot_id: UUID) -> list[UUID]:
    query = select(PlotRow.id).where(
        PlotRow.account_id == account_id, PlotRow.parent_id == plot_id, PlotRow.deleted_at.is_(None)
    )
    return list(await session.scalars(query))


async def check_parent(session: AsyncSession, account_id: UUID, plot: Plot) -> None:
    """Allow two levels only, plots and their quarters, which also rules out cycles."""
    if plot.parent_id is None:
        return
    parent = await PLOTS.find_record(session, account_id, plot.parent_id)
    if parent is None and plot.parent_id != plot.id:
        raise UnknownReferenceError("parentId")
    if (
        parent is None
        or parent.id == plot.id
        or parent.parent_id is not None
        or await list_quarter_ids(session, account_id, plot.id)
    ):
        raise ApiError(
            422,
            "invalid_parent",
            "parentId must name another plot that is not a quarter; a quarter has no quarters",
            fields={"parentId": "invalid_parent"},
        )


async def change_plot(
    session: AsyncSession, account_id: UUID, plot_id: UUID, changes: dict[str, object]
) -> Plot:
    """Apply `changes` as the server's own edit, which is later than the stored version."""
    plot = await PLOTS.find_record(session, account_id, plot_id)
    if plot is None:
        raise LookupError(f"Plot {plot_id} does not exist")
    changed_plot = plot.model_copy(update={**changes, "updated_at": get_next_update_time(plot)})
    changed_at = await begin_change(session, account_id)
    await PLOTS.update_record(session, account_id, changed_plot, changed_at)
    return changed_plot


async def restore_as_archived(session: AsyncSession, account_id: UUID, plot_id: UUID) -> Plot:
    plot = await change_plot(session, account_id, plot_id, {"deleted_at": None, "archived": True})
    if plot.parent_id:
        await restore_deleted_plots(session, account_id, [plot.parent_id])
    return plot


async def restore_deleted_plots(
    session: AsyncSession, account_id: UUID, plot_ids: Collection[UUID]
) -> None:
    if not plot_ids:
        return
    deleted_ids = await session.scalars(
        select(PlotRow.id).where(
            PlotRow.account_id == account_id,
            PlotRow.id.in_(plot_ids),
            PlotRow.deleted_at.is_not(None),
        )
    )
    for plot_id in deleted_ids.all():
        await restore_as_archived(session, account_id, plot_id)


async def apply_plot_deletion(session: AsyncSession, account_id: UUID, plot: Plot) -> Plot:
    """Delete the quarters of the deleted `plot`, or archive it if any of them has entries."""
    quarter_ids = await list_quarter_ids(session, account_id, plot.id)
    has_entries = exists().where(
        EntryRow.account_id == account_id,
        EntryRow.deleted_at.is_(None),
        EntryRow.plot_ids.overlap([plot.id, *quarter_ids]),
    )
    if await session.scalar(select(has_entries)):
        return await restore_as_archived(session, account_id, plot.id)
    for quarter_id in quarter_ids:
        await change_plot(session, account_id, quarter_id, {"deleted_at": plot.deleted_at})
    return plot
