"""The products of the sample farms.

Names, permit numbers and doses follow the register. Intervals and prices are illustrative.
"""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

EPPO_CODES = {
    "jabłoń": "MABSD",
    "grusza": "PYUCO",
    "wiśnia": "PRNCE",
    "truskawka": "FRAAN",
}


@dataclass(frozen=True)
class CatalogProduct:
    name: str
    # None for a fertiliser.
    permit_no: str | None
    unit: Literal["l", "kg"]
    dose_per_ha: Decimal
    unit_price_pln: Decimal
    phi_days: int | None = None
    threat_id: str | None = None
    threat_name: str | None = None


SCAB = ("apple-scab", "parch jabłoni")
APHIDS = ("aphids", "mszyce")
CODLING_MOTH = ("codling-moth", "owocówka jabłkóweczka")
GREY_MOULD = ("grey-mould", "szara pleśń")
BROWN_ROT = ("brown-rot-of-stone-fruit", "brunatna zgnilizna drzew pestkowych")

SCORE = CatalogProduct("Score 250 EC", "R-100/2014", "l", Decimal("0.2"), Decimal("189"), 14, *SCAB)
CAPTAN = CatalogProduct(
    "Captan 80 WDG", "R-129/2012", "kg", Decimal("1.9"), Decimal("58.5"), 28, *SCAB
)
DELAN = CatalogProduct(
    "Delan 700 WG", "R-181/2017", "kg", Decimal("0.5"), Decimal("214"), 35, *SCAB
)
MIEDZIAN = CatalogProduct(
    "Miedzian 50 WP", "R-134/2015", "kg", Decimal("1.5"), Decimal("52"), 7, *SCAB
)
MOSPILAN = CatalogProduct(
    "Mospilan 20 SP", "R-37/2008", "kg", Decimal("0.125"), Decimal("465"), 14, *APHIDS
)
CORAGEN = CatalogProduct(
    "Coragen 200 SC", "R-50/2016", "l", Decimal("0.175"), Decimal("1090"), 14, *CODLING_MOTH
)
SWITCH = CatalogProduct(
    "Switch 62,5 WG", "R-73/2011", "kg", Decimal("0.75"), Decimal("620"), 3, *GREY_MOULD
)
# Without phi_days, so that the farms show an unknown pre-harvest interval.
SIGNUM = CatalogProduct(
    "Signum 33 WG", "R-33/2010", "kg", Decimal("1"), Decimal("298"), None, *BROWN_ROT
)
CALCIUM_NITRATE = CatalogProduct("Saletra wapniowa", None, "kg", Decimal("150"), Decimal("2.6"))

PROTECTION_PRODUCTS = [SCORE, CAPTAN, DELAN, MIEDZIAN, MOSPILAN, CORAGEN, SWITCH, SIGNUM]
