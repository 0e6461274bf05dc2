"""The dev server: `python -m dev`."""

import logging
from functools import partial
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.seed import TEST_LOGINS, seed_login
from dev.seed_register import seed_register
from dev.settings import DevSettings, read_dev_settings
from kroplik.core.database import Database, run_job
from kroplik.register.errors import RegisterImportError


async def seed_database(database: Database, settings: DevSettings) -> None:
    try:
        typer.echo(await seed_register(database, settings.register_source_directory))
    except RegisterImportError as error:
        raise SystemExit(f"Cannot load REGISTER_SOURCE_DIRECTORY: {error}") from None
    for login in TEST_LOGINS:
        await seed_login(database, login)


def print_instructions(port: int) -> None:
    typer.echo(f"Kroplik API: http://localhost:{port}\nSign in with any email address, or as:")
    for login in TEST_LOGINS:
        typer.echo(f"  {login.email:<20}{login.description}")
    typer.echo("No email is sent: each sign-in code is printed here.")


def run_dev_server(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Migrate and seed the database at DATABASE_URL, then serve the API on API_PORT."""
    logging.basicConfig(level=logging.WARNING)
    settings = read_dev_settings()
    prepare_database(settings.database_url, drop_existing=reset)
    run_job(partial(seed_database, settings=settings), settings)
    print_instructions(settings.api_port)
    # All interfaces, so that a phone on the same network can connect.
    uvicorn.run(
        create_dev_app(settings),
        host="0.0.0.0",
        port=settings.api_port,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
