"""The farms of the test logins, dated relative to today."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from dev.farms.builder import Farm, build_farm_time, get_farm_today
from dev.farms.catalog import (
    CALCIUM_NITRATE,
    CAPTAN,
    CORAGEN,
    DELAN,
    MIEDZIAN,
    MOSPILAN,
    SCORE,
    SIGNUM,
    SWITCH,
    CatalogProduct,
)
from kroplik.records.schemas import Contractor, Plot

SEASON_COUNT = 3
# Seasonal entries stop this long before today, where the recent entries begin.
RECENT_PERIOD = timedelta(days=9)
PARCEL_PREFIX = "140605_5.0021."

# Month, day, BBCH stage and tank mix.
APPLE_SPRAYS = [
    (3, 28, "07", [MIEDZIAN]),
    (4, 11, "54", [DELAN]),
    (4, 22, "57", [CAPTAN]),
    (5, 4, "65", [SCORE, CAPTAN]),
    (5, 17, "69", [DELAN, MOSPILAN]),
    (6, 2, "72", [SCORE]),
    (6, 19, "74", [CORAGEN]),
    (7, 14, "76", [CAPTAN]),
    (8, 28, "85", [SWITCH]),
]


@dataclass
class Orchard:
    farm: Farm
    forest_orchard: Plot
    quarters: list[Plot]
    home_orchard: Plot
    cherries: Plot
    strawberries: Plot
    spray_contractor: Contractor
    pruning_contractor: Contractor


def build_relative_time(day_offset: int, clock_time: str) -> datetime:
    return build_farm_time(get_farm_today() + timedelta(days=day_offset), clock_time)


def build_season_time(year: int, month: int, day: int, clock_time: str) -> datetime:
    """Shift the day a little, so that the seasons differ."""
    return build_farm_time(date(year, month, day) + timedelta(days=year % 4), clock_time)


def build_location(field_label: str, *parcel_numbers: str) -> dict[str, object]:
    parcel_ids = [PARCEL_PREFIX + number for number in parcel_numbers]
    return {"aid_field_label": field_label, "parcel_ids": parcel_ids}


def create_orchard() -> Orchard:
    farm = Farm()
    forest = farm.add_plot("Sad pod lasem", "6.1", "jabłoń", **build_location("A", "212/1", "213"))
    quarters = [
        farm.add_plot(
            name,
            area_ha,
            "jabłoń",
            parent_id=forest.id,
            variety=name,
            **build_location("A", parcel),
        )
        for name, area_ha, parcel in [
            ("Gala", "2.4", "212/1"),
            ("Ligol", "1.9", "212/1"),
            ("Szampion", "1.8", "213"),
        ]
    ]
    farm.add_plot("Stare grusze", "0.6", "grusza", archived=True, notes="Wykarczowane.")
    return Orchard(
        farm=farm,
        forest_orchard=forest,
        quarters=quarters,
        home_orchard=farm.add_plot(
            "Sad za domem", "2.5", "jabłoń", variety="Idared", **build_location("B", "87/2")
        ),
        cherries=farm.add_plot(
            "Wiśnie przy drodze", "1.8", "wiśnia", variety="Łutówka", **build_location("C", "154")
        ),
        strawberries=farm.add_plot(
            "Truskawki", "0.8", "truskawka", variety="Rumba", **build_location("D", "88")
        ),
        spray_contractor=farm.add_contractor(
            "Marek Zieliński", phone="600 000 101", notes="Opryski własnym ciągnikiem."
        ),
        pruning_contractor=farm.add_contractor("Usługi Sadownicze Sekator", phone="600 000 102"),
    )


def add_season(orchard: Orchard, year: int) -> None:
    farm, cherries, strawberries = orchard.farm, orchard.cherries, orchard.strawberries
    apples = [orchard.forest_orchard, orchard.home_orchard]

    # Each season leaves out another spray, so that their totals differ.
    sprays = [spray for index, spray in enumerate(APPLE_SPRAYS) if index != 1 + year % 3]
    for month, day, bbch_stage, products in sprays:
        instant = build_season_time(year, month, day, "06:30")
        contractor = orchard.spray_contractor if month >= 6 else None
        farm.add_treatment(instant, apples, products, bbch_stage, contractor)
    farm.add_treatment(build_season_time(year, 4, 5, "10:00"), [strawberries], [CALCIUM_NITRATE])
    farm.add_treatment(build_season_time(year, 4, 27, "19:30"), [cherries], [SIGNUM], "61")
    farm.add_treatment(build_season_time(year, 5, 12, "20:00"), [strawberries], [SWITCH], "65")
    farm.add_treatment(build_season_time(year, 6, 8, "19:45"), [cherries], [MOSPILAN], "75")

    pruning_time = build_season_time(year, 2, 16, "08:00")
    farm.add_field_work(pruning_time, apples, "pruning", 64, orchard.pruning_contractor)
    for month in (5, 6, 8):
        farm.add_field_work(build_season_time(year, month, 23, "09:00"), apples, "mowing", 6)
    frost_note = "Przymrozek do −2 °C nad ranem. Kwiaty bez większych uszkodzeń."
    farm.add_entry("note", build_season_time(year, 4, 30, "07:10"), apples, notes=frost_note)

    farm.add_harvest(build_season_time(year, 6, 14, "07:00"), strawberries, 11 + year % 3)
    farm.add_harvest(build_season_time(year, 7, 20, "07:00"), cherries, 9 + year % 4)
    for index, plot in enumerate([*orchard.quarters, orchard.home_orchard]):
        instant = build_season_time(year, 9, 10, "08:00") + timedelta(days=9 * index)
        farm.add_harvest(instant, plot, 38 + index + year % 5)


def add_recent_entries(orchard: Orchard) -> None:
    farm, home, cherries = orchard.farm, orchard.home_orchard, orchard.cherries
    gala, ligol, _ = orchard.quarters
    at = build_relative_time

    farm.add_treatment(at(-7, "06:30"), [home], [CAPTAN], status="cancelled", notes="Silny wiatr.")
    farm.add_treatment(at(-6, "19:20"), [cherries], [SIGNUM], "65")
    farm.add_entry("note", at(-3, "11:05"), [gala], notes="Pierwsze kolonie mszyc na przyrostach")
    farm.add_treatment(at(-3, "17:40"), [orchard.strawberries], [CALCIUM_NITRATE])
    farm.add_field_work(at(0, "05:30"), [cherries], "mowing", 3)
    farm.add_treatment(at(0, "06:15"), [gala, ligol], [DELAN, MOSPILAN], "69")
    farm.add_treatment(at(1, "08:00"), [home], [SCORE], "69")
    farm.add_field_work(at(7, "09:00"), [home], "pruning", 8, orchard.pruning_contractor)
    farm.add_treatment(at(8, "06:30"), [orchard.forest_orchard], [CAPTAN], "71")


def add_purchases(farm: Farm) -> None:
    """Buy each product before its first use of a season, in whole units and with a surplus."""
    catalog = {product.name: product for product in farm.products}
    quantities: dict[tuple[int, CatalogProduct], Decimal] = defaultdict(Decimal)
    first_days: dict[tuple[int, CatalogProduct], date] = {}
    for entry in sorted(farm.entries, key=lambda entry: entry.date):
        if entry.treatment is None:
            continue
        area_ha = sum(plot.area_ha for plot in entry.treatment.treated_plots)
        for line in entry.treatment.product_lines:
            key = (entry.date.year, catalog[line.product_name])
            quantities[key] += line.dose * area_ha
            first_days.setdefault(key, min(entry.date.date(), get_farm_today()))
    for (year, product), quantity in quantities.items():
        day = first_days[year, product] - timedelta(days=2)
        farm.add_purchase(day, product, math.ceil(quantity * Decimal("1.1")))


def build_demo_farm() -> Farm:
    today = get_farm_today()
    orchard = create_orchard()
    farm = orchard.farm
    for year in range(today.year - SEASON_COUNT + 1, today.year + 1):
        add_season(orchard, year)
    farm.entries = [entry for entry in farm.entries if entry.date.date() < today - RECENT_PERIOD]
    add_recent_entries(orchard)
    add_purchases(farm)
    return farm


def build_hobby_garden() -> Farm:
    farm = Farm()
    apples = farm.add_plot("Jabłonie przy altanie", "0.03", "jabłoń", variety="Antonówka")
    strawberries = farm.add_plot("Grządka truskawek", "0.01", "truskawka")
    farm.add_field_work(build_relative_time(-30, "10:00"), [apples], "pruning", 2)
    farm.add_treatment(build_relative_time(-12, "18:30"), [apples], [MIEDZIAN], "07")
    farm.add_treatment(build_relative_time(-4, "17:00"), [strawberries], [CALCIUM_NITRATE])
    farm.add_treatment(build_relative_time(2, "18:00"), [apples], [SCORE], "57")
    add_purchases(farm)
    return farm
