import os
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from kroplik.core.database import run_job
from kroplik.register.errors import DownloadError, RegisterImportError
from kroplik.register.jobs import ImportResult, import_register, update_register
from kroplik.register.ministry_files import RowProblem, read_edition
from kroplik.register.starter import STARTER_PATH, read_starter_edition, write_starter_edition

app = typer.Typer(help="The national register of plant protection products.")

_EXAMPLE_COUNT = 3
_MAX_DETAIL_LENGTH = 120

_Verbose = Annotated[bool, typer.Option("--verbose", help="List every row that was not read.")]


@app.command("import")
def run_import(
    directory: Path,
    edition_date: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="Default: the date in the products file's name."),
    ] = None,
    allow_shrink: Annotated[
        bool, typer.Option("--allow-shrink", help="Accept under half of the current products.")
    ] = False,
    verbose: _Verbose = False,
) -> None:
    """Replace the register with the ministry's two workbooks in DIRECTORY."""
    with _exit_on_failure():
        result = run_job(
            lambda database: import_register(
                database,
                resolve_directory(directory),
                typer.echo,
                edition_date=edition_date.date() if edition_date else None,
                allow_shrink=allow_shrink,
            )
        )
    _print_report(result, verbose)


@app.command("update")
def run_update(verbose: _Verbose = False) -> None:
    """Download the current workbooks and label links from MINISTRY_URL, and import them."""
    with _exit_on_failure():
        result = run_job(lambda database: update_register(database, typer.echo))
    _print_report(result, verbose)


@app.command("build-starter")
def build_starter(
    directory: Path,
    add: Annotated[list[str] | None, typer.Option(help="A product name to add.")] = None,
    remove: Annotated[list[str] | None, typer.Option(help="A product name to remove.")] = None,
) -> None:
    """Rewrite the bundled starter register from the workbooks in DIRECTORY."""
    names = {product.name for product in read_starter_edition().products}
    with _exit_on_failure():
        edition, _ = read_edition(resolve_directory(directory), typer.echo)
        write_starter_edition(
            edition, names.union(add or []).difference(remove or []), STARTER_PATH
        )
    typer.echo(f"Wrote {STARTER_PATH}")


def resolve_directory(directory: Path) -> Path:
    """Resolve against INIT_CWD, where the user ran npm; the script itself runs in server/."""
    return Path(os.environ.get("INIT_CWD", ""), directory)


@contextmanager
def _exit_on_failure() -> Iterator[None]:
    try:
        yield
    except (RegisterImportError, DownloadError) as error:
        raise SystemExit(f"Error: {error}") from None
    except OperationalError as error:
        cause = str(error.orig).partition("\n")[0]
        raise SystemExit(f"Error: the database at DATABASE_URL is unavailable: {cause}") from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        raise SystemExit(
            "Error: the database has no tables; run `python -m kroplik migrate`."
        ) from None


def _print_report(result: ImportResult, verbose: bool) -> None:
    report = result.report
    typer.echo(
        f"Imported the edition of {result.edition.date}: {len(result.edition.products)} products, "
        f"{report.use_row_count} uses, {result.withdrawn_count} products withdrawn.\n"
        f"Dose limits: {report.parsed_dose_count} of {report.dose_text_count} uses with a dose."
    )
    problems_by_cause: dict[str, list[RowProblem]] = defaultdict(list)
    for problem in report.problems:
        problems_by_cause[problem.cause].append(problem)
    for cause, problems in problems_by_cause.items():
        typer.echo(f"Not read: {cause} ({len(problems)})")
        for problem in problems if verbose else problems[:_EXAMPLE_COUNT]:
            detail = problem.detail[:_MAX_DETAIL_LENGTH]
            typer.echo(f"  {problem.file_name}, row {problem.row_number}: {detail}")
        if not verbose and len(problems) > _EXAMPLE_COUNT:
            typer.echo(f"  and {len(problems) - _EXAMPLE_COUNT} more; --verbose lists them.")
