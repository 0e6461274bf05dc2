"""The import and update jobs, which the command line and the Celery worker both run."""

import logging
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

from kroplik.core.database import Database
from kroplik.register.edition import Edition
from kroplik.register.errors import RegisterImportError
from kroplik.register.labels import update_label_links
from kroplik.register.ministry_files import ImportReport, ProgressReporter, read_edition
from kroplik.register.ministry_site import create_ministry_site
from kroplik.register.models import RegisterEditionRow
from kroplik.register.store import find_edition, lock_register, save_edition

logger = logging.getLogger(__name__)

_MIN_SHARE_OF_CURRENT_PRODUCTS = 0.5


@dataclass(frozen=True)
class ImportResult:
    edition: Edition
    report: ImportReport
    withdrawn_count: int


async def import_register(
    database: Database,
    directory: Path,
    report_progress: ProgressReporter = logger.info,
    *,
    edition_date: date | None = None,
    allow_shrink: bool = False,
) -> ImportResult:
    """Replace the register with the workbooks in `directory`, in one transaction."""
    edition, report = read_edition(directory, report_progress, edition_date)
    report_progress(f"Saving {len(edition.products)} products and {report.use_row_count} uses")
    async with database.begin_transaction() as session:
        await lock_register(session)
        if not allow_shrink:
            _check_size(edition, await find_edition(session))
        withdrawn_count = await save_edition(session, edition)
    return ImportResult(edition, report, withdrawn_count)


async def update_register(
    database: Database, report_progress: ProgressReporter = logger.info
) -> ImportResult:
    """Download the current workbooks from MINISTRY_URL, import them, then update label links."""
    site = create_ministry_site()
    if site is None:
        raise RegisterImportError("MINISTRY_URL is not set; the ministry is at https://www.gov.pl.")
    report_progress(f"Downloading the workbooks from {site.base_url}")
    with TemporaryDirectory() as directory:
        await site.download_workbooks(Path(directory))
        result = await import_register(database, Path(directory), report_progress)
    report_progress(f"Imported the edition of {result.edition.date}; reading label links")
    report_progress(f"Found labels for {await update_label_links(database, site)} products")
    return result


def _check_size(edition: Edition, current_edition: RegisterEditionRow | None) -> None:
    if current_edition is None or current_edition.source != edition.source:
        return
    if len(edition.products) < current_edition.product_count * _MIN_SHARE_OF_CURRENT_PRODUCTS:
        raise RegisterImportError(
            f"The files list {len(edition.products)} products and the current register "
            f"{current_edition.product_count}, so they look truncated. "
            "If they are complete, import them with --allow-shrink."
        )
