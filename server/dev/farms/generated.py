"""Large farms for benchmarks. The same entry_count gives the same farm, apart from ids."""

from datetime import timedelta
from random import Random

from dev.farms.builder import Farm, build_farm_time, get_farm_today
from dev.farms.catalog import EPPO_CODES, PROTECTION_PRODUCTS

PLOT_COUNT = 30
QUARTERS_PER_PLOT = 3
ENTRIES_PER_YEAR = 1000
ENTRIES_PER_PURCHASE = 20
PLANNED_DAY_COUNT = 7


def add_plots(farm: Farm, random: Random) -> None:
    for plot_number in range(1, PLOT_COUNT + 1):
        crop = random.choice(list(EPPO_CODES))
        parcel_ids = [f"140605_5.0021.{plot_number}"]
        plot = farm.add_plot(f"Pole {plot_number}", "4.5", crop, parcel_ids=parcel_ids)
        for quarter_number in range(1, QUARTERS_PER_PLOT + 1):
            name = f"Kwatera {plot_number}/{quarter_number}"
            farm.add_plot(name, "1.5", crop, parent_id=plot.id, parcel_ids=parcel_ids)


def generate_farm(entry_count: int) -> Farm:
    """Return 120 plots and `entry_count` entries, 80% of them sprays of 1 to 5 products."""
    random = Random(entry_count)
    farm = Farm()
    add_plots(farm, random)
    contractors = [farm.add_contractor(f"Wykonawca {number}") for number in range(1, 6)]
    last_day = get_farm_today() + timedelta(days=PLANNED_DAY_COUNT)

    for index in reversed(range(entry_count)):
        day = last_day - timedelta(days=index * 365 // ENTRIES_PER_YEAR)
        instant = build_farm_time(day, f"{random.randint(5, 20):02d}:{random.randrange(60):02d}")
        plots = random.sample(farm.plots, random.randint(1, 3))
        contractor = random.choice([None, *contractors])
        match index % 20:
            case 3 | 13:
                farm.add_field_work(instant, plots, "mowing", random.randint(1, 8), contractor)
            case 8:
                farm.add_harvest(instant, plots[0], random.randint(5, 40))
            case 18:
                farm.add_entry("note", instant, plots, notes="Lustracja: bez objawów chorób.")
            case _:
                products = random.sample(PROTECTION_PRODUCTS, random.randint(1, 5))
                farm.add_treatment(instant, plots, products, "71", contractor)
        if index % ENTRIES_PER_PURCHASE == 0:
            product = random.choice(PROTECTION_PRODUCTS)
            farm.add_purchase(min(day, get_farm_today()), product, random.randint(50, 300))
    return farm
