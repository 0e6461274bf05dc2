"""The command line: `python -m kroplik --help`."""

import json
from pathlib import Path

import typer

from kroplik.app import create_api
from kroplik.core.database import run_job
from kroplik.core.migrations import migrate_database
from kroplik.register.cli import app as register_app
from kroplik.serve import run_http_server
from kroplik.settings import DatabaseSettings, WorkerSettings, read_settings
from kroplik.sync.purge import purge_deleted_records
from kroplik.worker import create_celery_app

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
    migrate_database(read_settings(DatabaseSettings).database_url)


@app.command("serve")
def serve_api() -> None:
    """Run the API in API_WORKER_COUNT processes."""
    run_http_server()


@app.command("worker")
def run_worker() -> None:
    """Run the Celery worker."""
    worker = create_celery_app(read_settings(WorkerSettings)).Worker(concurrency=1, quiet=True)
    worker.start()
    raise typer.Exit(worker.exitcode or 0)


@app.command("beat")
def run_beat(schedule_path: Path = Path("celerybeat-schedule")) -> None:
    """Run the Celery scheduler, which keeps the times of the last runs in SCHEDULE_PATH."""
    celery_app = create_celery_app(read_settings(WorkerSettings))
    celery_app.Beat(schedule=str(schedule_path), quiet=True).run()


@app.command("purge")
def run_purge() -> None:
    """Remove the records that were deleted more than 30 days ago."""
    typer.echo(f"Purged records: {run_job(purge_deleted_records)}")


if __name__ == "__main__":
    app()
