"""Builds a sample farm as the wire records that the app would have written."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.farms.catalog import EPPO_CODES, CatalogProduct
from kroplik.core.clock import get_current_time
from kroplik.records.schemas import (
    Contractor,
    Entry,
    EntryType,
    FieldWorkDetail,
    HarvestDetail,
    LabelValues,
    MyProduct,
    Plot,
    ProductLine,
    Purchase,
    TreatedPlot,
    TreatmentDetail,
    WorkType,
)
from kroplik.register.edition import build_register_id

FARM_TIME_ZONE = ZoneInfo("Europe/Warsaw")
YEARLY_PRICE_FACTOR = Decimal("1.06")


def get_farm_today() -> date:
    return get_current_time().astimezone(FARM_TIME_ZONE).date()


def build_farm_time(day: date, clock_time: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(clock_time), FARM_TIME_ZONE)


def build_identity() -> dict[str, Any]:
    now = get_current_time()
    return {"id": uuid4(), "created_at": now, "updated_at": now}


@dataclass
class Farm:
    plots: list[Plot] = field(default_factory=list)
    contractors: list[Contractor] = field(default_factory=list)
    products: dict[CatalogProduct, MyProduct] = field(default_factory=dict)
    purchases: list[Purchase] = field(default_factory=list)
    entries: list[Entry] = field(default_factory=list)

    def add_plot(self, name: str, area_ha: str, crop: str, **fields: Any) -> Plot:
        values = {"name": name, "area_ha": area_ha, "crop": crop, "eppo_code": EPPO_CODES[crop]}
        self.plots.append(Plot(**build_identity() | values | fields))
        return self.plots[-1]

    def add_contractor(self, name: str, **fields: Any) -> Contractor:
        self.contractors.append(Contractor(name=name, **build_identity(), **fields))
        return self.contractors[-1]

    def get_or_add_product(self, product: CatalogProduct) -> MyProduct:
        if product not in self.products:
            permit_no = product.permit_no
            label_values = [LabelValues(crop="jabłoń", phi_days=product.phi_days)]
            self.products[product] = MyProduct(
                name=product.name,
                kind="ppp" if permit_no else "fertiliser",
                permit_no=permit_no,
                register_id=build_register_id(product.name, permit_no) if permit_no else None,
                label_values=label_values if product.phi_days else [],
                **build_identity(),
            )
        return self.products[product]

    def add_purchase(self, day: date, product: CatalogProduct, quantity: int) -> None:
        price_factor = YEARLY_PRICE_FACTOR ** (day.year - get_farm_today().year)
        self.purchases.append(
            Purchase(
                product_ref=str(self.get_or_add_product(product).id),
                product_name=product.name,
                date=day,
                quantity=Decimal(quantity),
                unit=product.unit,
                price_pln=round(product.unit_price_pln * price_factor * quantity, 2),
                seller="Sklep Sadownika, Grójec",
                invoice_no=f"FV/{len(self.purchases) * 7 + 104}/{day.year}",
                **build_identity(),
            )
        )

    def add_entry(
        self, entry_type: EntryType, instant: datetime, plots: Sequence[Plot], **fields: Any
    ) -> None:
        """Add an entry: done up to today, and planned with a reminder after it."""
        is_planned = instant.date() > get_farm_today()
        values = {
            "type": entry_type,
            "status": "planned" if is_planned else "done",
            "date": instant,
            "utc_offset_minutes": (instant.utcoffset() or timedelta()) // timedelta(minutes=1),
            "plot_ids": [plot.id for plot in plots],
            "reminder_at": instant - timedelta(hours=1) if is_planned else None,
        }
        self.entries.append(Entry(**build_identity() | values | fields))

    def add_treatment(
        self,
        instant: datetime,
        plots: Sequence[Plot],
        products: Sequence[CatalogProduct],
        bbch_stage: str | None = None,
        contractor: Contractor | None = None,
        **fields: Any,
    ) -> None:
        is_protection = products[0].permit_no is not None
        has_weather = instant.date() <= get_farm_today() and fields.get("status") != "cancelled"
        treatment = TreatmentDetail(
            kind="protection" if is_protection else "fertilising",
            water_l_ha=Decimal(500) if is_protection else None,
            threat_id=products[0].threat_id,
            sprayer="Sadowniczy 1500 l" if is_protection else None,
            use_type="surface",
            bbch_stage=bbch_stage,
            wind_ms=Decimal(10 + instant.day % 20) / 10 if has_weather else None,
            contractor_name=contractor.name if contractor else None,
            treated_plots=[TreatedPlot(plot_id=plot.id, **get_snapshot(plot)) for plot in plots],
            product_lines=[self._build_product_line(product) for product in products],
        )
        if has_weather:
            fields |= {"temperature_c": Decimal(24 + instant.day % 15) / 2, "temp_source": "manual"}
        contractor_id = contractor.id if contractor else None
        self.add_entry(
            "treatment", instant, plots, treatment=treatment, contractor_id=contractor_id, **fields
        )

    def add_field_work(
        self,
        instant: datetime,
        plots: Sequence[Plot],
        work_type: WorkType,
        hours: int,
        contractor: Contractor | None = None,
    ) -> None:
        detail = FieldWorkDetail(work_type=work_type, hours=Decimal(hours))
        contractor_id = contractor.id if contractor else None
        self.add_entry("fieldwork", instant, plots, field_work=detail, contractor_id=contractor_id)

    def add_harvest(self, instant: datetime, plot: Plot, tonnes_per_ha: int) -> None:
        quantity_kg = plot.area_ha * tonnes_per_ha * 1000
        detail = HarvestDetail(crop=plot.crop, quantity=quantity_kg, unit="kg")
        self.add_entry("harvest", instant, [plot], harvest=detail)

    def _build_product_line(self, product: CatalogProduct) -> ProductLine:
        return ProductLine(
            id=uuid4(),
            product_ref=str(self.get_or_add_product(product).id),
            product_name=product.name,
            dose=product.dose_per_ha,
            dose_unit="l/ha" if product.unit == "l" else "kg/ha",
            permit_no=product.permit_no,
            phi_days=product.phi_days,
            reason=product.threat_name,
        )


def get_snapshot(plot: Plot) -> dict[str, Any]:
    return plot.model_dump(include=set(TreatedPlot.model_fields), by_alias=False)
