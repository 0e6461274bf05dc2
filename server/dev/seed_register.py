from pathlib import Path

import typer

from dev.fake_label_source import FakeLabelSource
from kroplik.core.database import Database
from kroplik.register.cli import resolve_directory
from kroplik.register.jobs import import_register
from kroplik.register.labels import update_label_links
from kroplik.register.ministry_files import find_edition_date
from kroplik.register.schemas import RegisterSource
from kroplik.register.service import ensure_edition
from kroplik.register.store import find_edition


async def seed_register(database: Database, source_directory: Path | None) -> str:
    """Load the register with sample labels, and return a summary line.

    `source_directory` is imported unless its edition is the current one. Without it, an empty
    register gets the starter edition.
    """
    if source_directory:
        await import_if_not_current(database, resolve_directory(source_directory))
    async with database.begin_transaction() as session:
        edition = await ensure_edition(session)
    await update_label_links(database, FakeLabelSource())
    return f"Register: {edition.product_count} products, {edition.source} {edition.edition_date}"


async def import_if_not_current(database: Database, directory: Path) -> None:
    async with database.begin_transaction() as session:
        edition = await find_edition(session)
    current_date = (
        edition.edition_date if edition and edition.source == RegisterSource.FULL else None
    )
    if current_date != find_edition_date(directory):
        await import_register(database, directory, typer.echo)
