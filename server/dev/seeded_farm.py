"""`python -m dev.seeded_farm [ENTRY_COUNT]...` creates the logins farm<ENTRY_COUNT>@example.com."""

from collections.abc import Iterable
from functools import partial
from typing import Annotated

import typer
from sqlalchemy import text

from dev.database import prepare_database
from dev.farms.generated import generate_farm
from dev.seed import Login, seed_login
from dev.settings import read_dev_settings
from kroplik.core.database import Database, run_job

DEFAULT_ENTRY_COUNTS = [200, 2000, 20_000]


def get_farm_email(entry_count: int) -> str:
    return f"farm{entry_count}@example.com"


async def seed_farms(database: Database, entry_counts: Iterable[int]) -> None:
    for count in entry_counts:
        login = Login(get_farm_email(count), f"{count} entries", partial(generate_farm, count))
        await seed_login(database, login)
        typer.echo(f"{login.email}: {login.description}")
    # Without statistics, the first queries get the plans of empty tables.
    async with database.autocommit_engine.connect() as connection:
        await connection.execute(text("VACUUM ANALYZE"))


def create_farms(entry_counts: Annotated[list[int] | None, typer.Argument(min=1)] = None) -> None:
    """Create a subscribed account for each entry count, in the database at DATABASE_URL."""
    settings = read_dev_settings()
    prepare_database(settings.database_url)
    run_job(partial(seed_farms, entry_counts=entry_counts or DEFAULT_ENTRY_COUNTS), settings)


if __name__ == "__main__":
    typer.run(create_farms)
