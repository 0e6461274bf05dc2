"""The command line: `python -m kroplik --help`."""

import json
from pathlib import Path

import typer

from kroplik.app import create_api
from kroplik.core.migrations import migrate_database
from kroplik.register.cli import app as register_app
from kroplik.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(register_app, name="register")


@app.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the newest schema."""
    migrate_database(DatabaseSettings().database_url)


if __name__ == "__main__":
    app()
