"""The bundled starter register: facts about the most used products, without the ministry's prose.

The file is JSON Lines: a header with the credit and the edition date, then one product per line.
"""

import json
from collections.abc import Iterable
from dataclasses import replace
from datetime import date
from pathlib import Path

from pydantic import TypeAdapter

from kroplik.register.edition import Edition, EditionProduct
from kroplik.register.errors import RegisterImportError
from kroplik.register.schemas import DoseLimit, RegisterSource

STARTER_PATH = Path(__file__).with_name("starter_register.jsonl")

_CREDIT = "Ministerstwo Rolnictwa i Rozwoju Wsi, rejestr środków ochrony roślin"
_PRODUCT_ADAPTER = TypeAdapter(EditionProduct)
_PROSE_FIELDS = {"uses": {"__all__": {"dose", "timing"}}}
_UNIT_LABELS = {"pcs": "szt.", "100l": "100 l", "100m2": "100 m²", "m3": "m³", "100kg": "100 kg"}


def read_starter_edition(path: Path = STARTER_PATH) -> Edition:
    header_line, *product_lines = path.read_text(encoding="utf-8").splitlines()
    products = [_PRODUCT_ADAPTER.validate_json(line) for line in product_lines]
    for product in products:
        product.uses = [replace(use, dose=_format_dose(use.max_doses)) for use in product.uses]
    edition_date = date.fromisoformat(json.loads(header_line)["edition_date"])
    return Edition(edition_date, RegisterSource.STARTER, products)


def write_starter_edition(edition: Edition, product_names: Iterable[str], path: Path) -> None:
    """Write every product of `edition` that has one of `product_names`, with all of its uses."""
    names = set(product_names)
    products = [product for product in edition.products if product.name in names]
    if unknown_names := names - {product.name for product in products}:
        raise RegisterImportError(f"The edition has no {', '.join(sorted(unknown_names))}.")
    header = {"credit": _CREDIT, "edition_date": edition.date.isoformat()}
    lines = [json.dumps(header, ensure_ascii=False)] + [
        _PRODUCT_ADAPTER.dump_json(product, exclude=_PROSE_FIELDS, exclude_defaults=True).decode()
        for product in products
    ]
    path.write_text("\n".join(lines) + "\n", encoding="utf-8")


def _format_dose(limits: list[DoseLimit]) -> str:
    if not limits:
        return "Dawka według etykiety"
    return "Maksymalnie " + "; ".join(map(_format_limit, limits))


def _format_limit(limit: DoseLimit) -> str:
    unit = "/".join(_UNIT_LABELS.get(part, part) for part in limit.unit.split("/"))
    return f"{limit.value.replace('.', ',')} {unit}".replace(" %", "%")
