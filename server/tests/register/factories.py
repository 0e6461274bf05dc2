"""Builds small workbooks in the ministry's layout, with invented products."""

from datetime import date

from openpyxl import Workbook

PRODUCTS_FILE_NAME = "rejestr_sor_20261016.xlsx"
USES_FILE_NAME = "Rejestr_zastosowanie.xlsx"
PRODUCT_HEADER = [
    "Nr zezwolenia na dopuszczenie do obrotu środka ochrony roślin",
    "Nazwa środka ochrony roślin",
    "Rodzaj środka",
    "Zawartość, nazwa zwyczajowa substancji czynnej środka ochrony roślin",
    "Termin ważności zezwolenia",
    "Okres na zużycie istniejących zapasów środka ochrony roślin dla sprzedaży i dystrybucji",
    "Okres na zużycie istniejących zapasów dla unieszkodliwiania, przechowywania i stosowania",
    "Nazwa środka referencyjnego",
]
USE_HEADER = ["nazwa", "NrZezw", "TerminZezw", "uprawa", "agrofag", "dawka", "termin"]


def build_product_row(
    name="Alfa 250 EC",
    permit_no="R-1/2020",
    product_type="Fungicyd",
    substances="difenokonazol - 250 g",
    permit_expiry=date(2027, 3, 15),
):
    stock_dates = [date(2027, 9, 15), date(2028, 9, 15)]
    return [permit_no, name, product_type, substances, permit_expiry, *stock_dates, None]


def build_use_row(
    name="Alfa 250 EC",
    permit_no="R-1/2020",
    crops="jabłoń",
    threat="parch jabłoni",
    dose="Maksymalna dawka: 0,2 l/ha",
    timing="(BBCH 57-75)",
):
    return [name, permit_no, None, crops, threat, dose, timing]


def write_workbook(path, rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    workbook.save(path)


def write_edition(directory, product_rows=None, use_rows=None):
    """Write both workbooks. By default there is one product, and one use of each product."""
    if product_rows is None:
        product_rows = [build_product_row()]
    if use_rows is None:
        use_rows = [build_use_row(name=row[1], permit_no=row[0]) for row in product_rows]
    write_workbook(directory / PRODUCTS_FILE_NAME, [PRODUCT_HEADER, *product_rows])
    write_workbook(directory / USES_FILE_NAME, [USE_HEADER, *use_rows])
    return directory


def build_numbered_product_rows(count):
    return [build_product_row(f"Produkt {number}", f"R-{number}/2020") for number in range(count)]
