"""Reads an edition from the ministry's two workbooks: products and uses."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from functools import cache
from pathlib import Path

from kroplik.register.crops import split_crops
from kroplik.register.doses import parse_max_doses
from kroplik.register.edition import Edition, EditionProduct, EditionUse, build_register_id
from kroplik.register.errors import RegisterImportError
from kroplik.register.schemas import ActiveSubstance, RegisterSource
from kroplik.register.text import build_key, split_list
from kroplik.register.timing import parse_bbch_range, parse_max_applications, parse_phi_days
from kroplik.register.workbook import Column, MonthFirstDateError, Row, parse_date, read_table

ProgressReporter = Callable[[str], None]

# Both patterns match a file name after `build_key`.
PRODUCTS_FILE_PATTERN = re.compile(r"rejestrsor(?P<date>\d{8})?")
USES_FILE_PATTERN = re.compile(r"rejestrzastosowa")

_PRODUCT_COLUMNS = {
    "name": Column("Nazwa środka ochrony roślin", "nazwasrodka(ochronyroslin)?"),
    "permit_no": Column("Nr zezwolenia", "(nr|numer)zezw.*"),
    "product_type": Column("Rodzaj środka", "rodzaj(srodka)?"),
    "substances": Column("Zawartość, nazwa zwyczajowa substancji czynnej", ".*substancjiczynn.*"),
    "permit_expiry": Column("Termin ważności zezwolenia", "terminwaznosci.*"),
    "sale_by_date": Column("Okres na zużycie zapasów dla sprzedaży", "okres.*sprzedazy.*"),
    "use_by_date": Column("Okres na zużycie zapasów dla stosowania", "okres.*stosowania"),
}
_USE_COLUMNS = {
    "name": Column("nazwa", "nazwa"),
    "permit_no": Column("NrZezw", "nrzezw.*"),
    "crops": Column("uprawa", "uprawa"),
    "threat": Column("agrofag", "agrofag"),
    "dose": Column("dawka", "dawka"),
    "timing": Column("termin", "termin"),
}

# The two files are published on different days, so a few products are in only one of them.
_TOLERATED_MISMATCH_COUNT = 20
_TOLERATED_MISMATCH_SHARE = 0.08


@dataclass(frozen=True)
class RowProblem:
    file_name: str
    row_number: int
    cause: str
    detail: str


@dataclass
class ImportReport:
    use_row_count: int = 0
    dose_text_count: int = 0
    parsed_dose_count: int = 0
    problems: list[RowProblem] = field(default_factory=list)

    def add_problem(self, path: Path, row: Row, cause: str, detail: str) -> None:
        self.problems.append(RowProblem(path.name, row.number, cause, " ".join(detail.split())))


def read_edition(
    directory: Path, report_progress: ProgressReporter, edition_date: date | None = None
) -> tuple[Edition, ImportReport]:
    """Read the workbooks in `directory`. `edition_date` defaults to the date in the file name."""
    products_path, uses_path = _find_workbooks(directory)
    edition_date = edition_date or _parse_edition_date(products_path)
    report = ImportReport()

    report_progress(f"Reading products from {products_path.name}")
    products = _read_products(products_path, report)
    report_progress(f"Reading uses from {uses_path.name}")
    unknown_product_ids = _attach_uses(uses_path, products, report)

    _check_mismatch(
        len(unknown_product_ids),
        len(products) + len(unknown_product_ids),
        f"products of {uses_path.name} are missing from {products_path.name}",
    )
    _check_mismatch(
        sum(not product.uses for product in products.values()),
        len(products),
        f"products of {products_path.name} have no use in {uses_path.name}",
    )
    return Edition(edition_date, RegisterSource.FULL, list(products.values())), report


def find_edition_date(directory: Path) -> date:
    products_path, _ = _find_workbooks(directory)
    return _parse_edition_date(products_path)


def parse_active_substances(cell: str) -> list[ActiveSubstance]:
    substances = []
    for item in re.split(r",\n|(?<=\d [g%]), ", cell):
        name, *content = re.split(r" [-–] (?=\d)", " ".join(item.split()), maxsplit=1)
        if name:
            substances.append(ActiveSubstance(name=name, content="".join(content)))
    return substances


def _find_workbooks(directory: Path) -> tuple[Path, Path]:
    if not directory.is_dir():
        raise RegisterImportError(f"{directory} is not a directory.")
    paths = [
        path
        for path in sorted(directory.iterdir())
        # "~$" marks Excel's lock files, and "." the metadata files of macOS.
        if path.suffix.lower() == ".xlsx" and not path.name.startswith(("~$", "."))
    ]

    def find_single_path(pattern: re.Pattern[str], expected_name: str) -> Path:
        matches = [path for path in paths if pattern.match(build_key(path.stem))]
        if len(matches) != 1:
            found_names = ", ".join(path.name for path in matches) or "none"
            raise RegisterImportError(
                f"{directory} must hold exactly one {expected_name}; found: {found_names}."
            )
        return matches[0]

    return (
        find_single_path(PRODUCTS_FILE_PATTERN, "rejestr_sor_YYYYMMDD.xlsx"),
        find_single_path(USES_FILE_PATTERN, "Rejestr_zastosowanie.xlsx"),
    )


def _parse_edition_date(products_path: Path) -> date:
    match = PRODUCTS_FILE_PATTERN.match(build_key(products_path.stem))
    date_text = match["date"] if match and match["date"] else ""
    try:
        return date.fromisoformat(date_text)
    except ValueError as error:
        raise RegisterImportError(
            f"{products_path.name} has no edition date in its name: "
            "rename it to rejestr_sor_YYYYMMDD.xlsx or pass --edition-date."
        ) from error


def _read_products(path: Path, report: ImportReport) -> dict[str, EditionProduct]:
    products: dict[str, EditionProduct] = {}
    for row in read_table(path, _PRODUCT_COLUMNS):
        name, permit_no = row.get_line("name"), _get_permit_no(row)
        if not name or not permit_no:
            # A footnote fills one cell; a product row fills more.
            if sum(bool(row.get_text(column_name)) for column_name in row.cells) > 1:
                report.add_problem(path, row, "no name or permit number", name or permit_no)
            continue
        product = EditionProduct(
            name=name,
            permit_no=permit_no,
            product_type=row.get_line("product_type"),
            permit_expiry=_read_date(path, row, "permit_expiry", report),
            sale_by_date=_read_date(path, row, "sale_by_date", report),
            use_by_date=_read_date(path, row, "use_by_date", report),
            active_substances=parse_active_substances(row.get_text("substances")),
        )
        if products.setdefault(product.register_id, product) is not product:
            report.add_problem(path, row, "duplicate product", f"{name} ({permit_no})")
    if not products:
        raise RegisterImportError(f"{path.name} has no product rows.")
    return products


def _get_permit_no(row: Row) -> str:
    # A few cells repeat the number in another spelling on a second line.
    return row.get_text("permit_no").partition("\n")[0]


def _read_date(path: Path, row: Row, column_name: str, report: ImportReport) -> date | None:
    try:
        return parse_date(row.cells[column_name])
    except MonthFirstDateError as error:
        raise RegisterImportError(f"{path.name}, row {row.number}: {error}.") from error
    except ValueError as error:
        report.add_problem(path, row, "unreadable date", str(error))
        return None


def _attach_uses(path: Path, products: dict[str, EditionProduct], report: ImportReport) -> set[str]:
    """Add the uses in `path` to `products`, and return the ids that are not among them."""
    # Most texts repeat many times within one file.
    build_id, build_use = cache(build_register_id), cache(_build_use)
    unknown_product_ids = set()
    for row in read_table(path, _USE_COLUMNS):
        name, permit_no = row.get_line("name"), _get_permit_no(row)
        product = products.get(build_id(name, permit_no))
        if product is None:
            unknown_product_ids.add(build_id(name, permit_no))
            report.add_problem(path, row, "use of an unknown product", f"{name} ({permit_no})")
            continue
        dose = row.get_text("dose")
        use = build_use(
            row.get_line("crops"),
            row.get_line("threat"),
            dose,
            row.get_text("timing"),
            # Only a tank mix needs the name; omitting it lets products share a cached use.
            name if "+" in dose else "",
        )
        if not use.crops:
            report.add_problem(path, row, "use without a crop", f"{name} ({permit_no})")
            continue
        if use.dose and not use.max_doses:
            report.add_problem(path, row, "dose without a limit in the app's units", use.dose)
        product.uses.append(use)
        report.use_row_count += 1
        report.dose_text_count += bool(use.dose)
        report.parsed_dose_count += bool(use.max_doses)
    if report.use_row_count == 0:
        raise RegisterImportError(f"{path.name} has no use of a listed product.")
    return unknown_product_ids


def _build_use(crops: str, threat: str, dose: str, timing: str, product_name: str) -> EditionUse:
    # The ministry's editors sometimes continue the timing in the dose cell.
    full_text = f"{dose}\n{timing}"
    return EditionUse(
        crops=split_crops(crops),
        threat=", ".join(split_list(threat)),
        dose=dose,
        max_doses=parse_max_doses(dose, product_name),
        timing=timing or None,
        bbch_range=parse_bbch_range(timing),
        max_applications=parse_max_applications(full_text),
        phi_days=parse_phi_days(full_text),
    )


def _check_mismatch(mismatch_count: int, total_count: int, description: str) -> None:
    if mismatch_count > max(_TOLERATED_MISMATCH_COUNT, total_count * _TOLERATED_MISMATCH_SHARE):
        raise RegisterImportError(
            f"{mismatch_count} of {total_count} {description}: "
            "a file is truncated, or the two belong to different editions."
        )
