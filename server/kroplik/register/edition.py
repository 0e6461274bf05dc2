"""One edition of the register in memory, whichever files it came from."""

import hashlib
from dataclasses import dataclass, field
from datetime import date

from kroplik.register.schemas import ActiveSubstance, DoseLimit, RegisterSource
from kroplik.register.text import build_key


@dataclass
class EditionUse:
    """One row of the uses file, which can cover several crops."""

    crops: list[str]
    threat: str
    dose: str = ""
    max_doses: list[DoseLimit] = field(default_factory=list)
    timing: str | None = None
    bbch_range: str | None = None
    max_applications: int | None = None
    phi_days: int | None = None


@dataclass
class EditionProduct:
    name: str
    permit_no: str
    product_type: str
    permit_expiry: date | None
    sale_by_date: date | None
    use_by_date: date | None
    active_substances: list[ActiveSubstance]
    uses: list[EditionUse] = field(default_factory=list)

    @property
    def register_id(self) -> str:
        return build_register_id(self.name, self.permit_no)


@dataclass
class Edition:
    date: date
    source: RegisterSource
    products: list[EditionProduct]


def build_register_id(name: str, permit_no: str) -> str:
    """Return the id of a product, which is the same in every edition and database.

    Users' records refer to it, so this formula and `build_key` must never change their results.
    """
    identity = f"{build_key(name)}|{build_key(permit_no)}"
    return hashlib.sha256(identity.encode()).hexdigest()[:16]
