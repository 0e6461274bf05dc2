"""Reads a table from an XLSX workbook by its column headers."""

import re
import warnings
from collections.abc import Iterator, Mapping
from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path

import openpyxl
from openpyxl.utils.datetime import from_excel

from kroplik.register.errors import RegisterImportError
from kroplik.register.text import build_key, clean_text, fold_text

_MAX_HEADER_ROW_NUMBER = 30
_POLISH_MONTH_PREFIXES = (
    "sty",
    "lut",
    "mar",
    "kwi",
    "maj",
    "cze",
    "lip",
    "sie",
    "wrz",
    "paz",
    "lis",
    "gru",
)
# Excel serial numbers of 1982 and 2119; any other number in a date column is not a date.
_DATE_SERIAL_RANGE = range(30_000, 80_000)

_Cells = tuple[object, ...]


class MonthFirstDateError(ValueError):
    """The file writes dates month first, so its other dates would be misread as day first."""


@dataclass(frozen=True)
class Column:
    """`pattern` matches a whole header after `build_key`; `title` names it in messages."""

    title: str
    pattern: str


@dataclass(frozen=True)
class Row:
    number: int
    cells: dict[str, object]

    def get_text(self, column_name: str) -> str:
        return clean_text(self.cells[column_name])

    def get_line(self, column_name: str) -> str:
        return self.get_text(column_name).replace("\n", " ")


def read_table(path: Path, columns: Mapping[str, Column]) -> list[Row]:
    """Return the non-empty rows below the header, from the first sheet that has all `columns`."""
    missing_names = list(columns)
    for sheet_rows in _read_sheets(path):
        for header_index, header in enumerate(sheet_rows[:_MAX_HEADER_ROW_NUMBER]):
            indexes = _find_column_indexes(header, columns)
            if len(indexes) == len(columns):
                return list(_build_rows(sheet_rows, header_index, indexes))
            missing_names = min(
                missing_names, [name for name in columns if name not in indexes], key=len
            )
    titles = ", ".join(f'"{columns[name].title}"' for name in missing_names)
    raise RegisterImportError(f"{path.name}: no header row has the columns {titles}.")


def parse_date(value: object) -> date | None:
    """Return the date in a cell, or None for an empty one. Text is year first or day first.

    Raises MonthFirstDateError for a date such as "11/15/2025", and ValueError for other content.
    """
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    text = clean_text(value)
    if text in ("", "-"):
        return None
    if re.fullmatch(r"\d{5}(\.\d+)?", text) and int(float(text)) in _DATE_SERIAL_RANGE:
        return parse_date(from_excel(float(text)))

    date_text = re.sub(r"\s*r\.?$|[ T]\d{1,2}:\d\d.*$", "", text)
    parts = re.split(r"[\s./-]+", date_text)
    for index, part in enumerate(parts):
        if fold_text(part)[:3] in _POLISH_MONTH_PREFIXES:
            parts[index] = str(_POLISH_MONTH_PREFIXES.index(fold_text(part)[:3]) + 1)
    with suppress(ValueError):
        year, month, day = parts if len(parts[0]) == 4 else reversed(parts)
        return date.fromisoformat(f"{year}-{month:0>2}-{day:0>2}")
    is_month_first = re.fullmatch(r"(0?\d|1[0-2])/(1[3-9]|[23]\d)/\d+", date_text)
    error_class = MonthFirstDateError if is_month_first else ValueError
    raise error_class(f'"{text}" is not a date of the form YYYY-MM-DD or DD.MM.YYYY')


def _read_sheets(path: Path) -> Iterator[list[_Cells]]:
    try:
        with path.open("rb") as file, warnings.catch_warnings(action="ignore"):
            workbook = openpyxl.load_workbook(file, read_only=True, data_only=True)
            with closing(workbook):
                for sheet in workbook.worksheets:
                    # The stored dimensions can be wrong, and would then cut the table short.
                    sheet.reset_dimensions()
                    yield list(sheet.iter_rows(values_only=True))
    # openpyxl has no common base class for the errors of zipfile, zlib and the XML parser.
    except Exception as error:
        raise RegisterImportError(
            f"{path.name} is damaged, truncated or not an XLSX workbook: {error}"
        ) from error


def _find_column_indexes(header: _Cells, columns: Mapping[str, Column]) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, cell in enumerate(header):
        header_key = build_key(clean_text(cell))
        for name, column in columns.items():
            if re.fullmatch(column.pattern, header_key):
                indexes.setdefault(name, index)
    return indexes


def _build_rows(
    sheet_rows: list[_Cells], header_index: int, indexes: dict[str, int]
) -> Iterator[Row]:
    header = sheet_rows[header_index]
    for number, values in enumerate(sheet_rows[header_index + 1 :], start=header_index + 2):
        cells = {
            name: values[index] if index < len(values) else None for name, index in indexes.items()
        }
        if values != header and any(clean_text(value) for value in cells.values()):
            yield Row(number, cells)
