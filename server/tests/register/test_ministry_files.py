from datetime import date

import pytest

from kroplik.register.errors import RegisterImportError
from kroplik.register.ministry_files import parse_active_substances, read_edition
from tests.register.factories import (
    PRODUCT_HEADER,
    PRODUCTS_FILE_NAME,
    USE_HEADER,
    USES_FILE_NAME,
    build_numbered_product_rows,
    build_product_row,
    build_use_row,
    write_edition,
    write_workbook,
)


def read_products(directory):
    edition, _ = read_edition(directory, lambda message: None)
    return edition.products


def read_problems(directory):
    _, report = read_edition(directory, lambda message: None)
    return [(problem.row_number, problem.cause) for problem in report.problems]


@pytest.mark.parametrize(
    "change_layout",
    [
        lambda rows: [["Rejestr środków ochrony roślin"], [], *rows],
        lambda rows: [row[::-1] for row in rows],
        lambda rows: [[None, *row] for row in rows],
        lambda rows: [[f" {title.upper()}\n" for title in rows[0]], *rows[1:]],
        lambda rows: [rows[0], [], *rows[1:], [], rows[0]],
    ],
    ids=["title row", "reordered columns", "empty column", "header spelling", "repeated header"],
)
def test_reads_the_same_products_from_another_layout(tmp_path, change_layout):
    expected = read_products(write_edition(tmp_path))
    product_rows, use_rows = [PRODUCT_HEADER, build_product_row()], [USE_HEADER, build_use_row()]

    write_workbook(tmp_path / PRODUCTS_FILE_NAME, change_layout(product_rows))
    write_workbook(tmp_path / USES_FILE_NAME, change_layout(use_rows))

    assert read_products(tmp_path) == expected


@pytest.mark.parametrize(
    "cell",
    ["2027-03-05", "05.03.2027", "5.3.2027 r.", "2027-03-05 00:00:00", "5 marca 2027", 46451],
)
def test_reads_a_date_in_any_common_form(tmp_path, cell):
    write_edition(tmp_path, [build_product_row(permit_expiry=cell)])

    assert read_products(tmp_path)[0].permit_expiry == date(2027, 3, 5)


@pytest.mark.parametrize("cell", ["do odwołania", "31.02.2027", "05.03.27", 2027])
def test_reports_an_unreadable_date(tmp_path, cell):
    write_edition(tmp_path, [build_product_row(permit_expiry=cell)])

    assert read_problems(tmp_path) == [(2, "unreadable date")]


def test_refuses_month_first_dates(tmp_path):
    write_edition(tmp_path, [build_product_row(permit_expiry="03/15/2027")])

    with pytest.raises(RegisterImportError, match='row 2: "03/15/2027" is not a date'):
        read_products(tmp_path)


def test_reads_a_numeric_product_name(tmp_path):
    write_edition(tmp_path, [build_product_row(name=3337)], [build_use_row(name="3337")])

    assert read_products(tmp_path)[0].name == "3337"


def test_joins_uses_on_name_and_permit_number_ignoring_case_and_spaces(tmp_path):
    product_rows = [
        build_product_row(permit_no="R-1/2020"),
        build_product_row(permit_no="R-2/2020"),
    ]
    write_edition(tmp_path, product_rows, [build_use_row("ALFA 250EC", "r-2/ 2020")])

    assert [len(product.uses) for product in read_products(tmp_path)] == [0, 1]


def test_skips_footnotes_without_reporting_them(tmp_path):
    write_edition(tmp_path, [build_product_row(), ["1 ) PE = małoobszarowe"]], [build_use_row()])

    assert read_problems(tmp_path) == []


def test_reports_rows_that_it_skips(tmp_path):
    write_edition(
        tmp_path,
        [build_product_row(), build_product_row(), build_product_row(permit_no=None)],
        [build_use_row(), build_use_row(name="Beta"), build_use_row(crops=None)],
    )

    assert read_problems(tmp_path) == [
        (3, "duplicate product"),
        (4, "no name or permit number"),
        (3, "use of an unknown product"),
        (4, "use without a crop"),
    ]


def test_splits_active_substances_whose_names_hold_commas_and_dashes():
    substances = parse_active_substances("2,4-D - 300 g,\nhalauksyfen - Arylex - 6,25 g")

    assert [(substance.name, substance.content) for substance in substances] == [
        ("2,4-D", "300 g"),
        ("halauksyfen - Arylex", "6,25 g"),
    ]


def test_names_a_missing_column(tmp_path):
    write_workbook(write_edition(tmp_path) / USES_FILE_NAME, [USE_HEADER[:-2]])

    with pytest.raises(RegisterImportError, match='has the columns "dawka", "termin"'):
        read_products(tmp_path)


def test_names_a_missing_file(tmp_path):
    (write_edition(tmp_path) / USES_FILE_NAME).unlink()

    with pytest.raises(RegisterImportError, match=r"one Rejestr_zastosowanie\.xlsx; found: none"):
        read_products(tmp_path)


def test_asks_for_the_edition_date_when_the_file_name_has_none(tmp_path):
    (write_edition(tmp_path) / PRODUCTS_FILE_NAME).rename(tmp_path / "rejestr_sor.xlsx")

    with pytest.raises(RegisterImportError, match="--edition-date"):
        read_products(tmp_path)


@pytest.mark.parametrize(
    ("product_count", "use_count", "message"),
    [
        (0, 100, "has no product rows"),
        (100, 0, "has no use of a listed product"),
        (50, 100, "50 of 100 products of .* are missing from"),
        (100, 50, "50 of 100 products of .* have no use in"),
    ],
)
def test_refuses_a_workbook_that_lost_rows(tmp_path, product_count, use_count, message):
    rows = build_numbered_product_rows(100)
    use_rows = [build_use_row(row[1], row[0]) for row in rows[:use_count]]
    write_edition(tmp_path, rows[:product_count], use_rows)

    with pytest.raises(RegisterImportError, match=message):
        read_products(tmp_path)
