"""The five record types that devices write and pull."""

from datetime import datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from kroplik.core.clock import get_current_time, truncate_to_milliseconds
from kroplik.core.schemas import (
    CalendarDate,
    DecimalString,
    LongText,
    NonNegativeDecimal,
    PositiveDecimal,
    RequiredText,
    Schema,
    ShortText,
    Text,
    Timestamp,
)

EntryType = Literal["treatment", "fieldwork", "harvest", "note"]
EntryStatus = Literal["planned", "done", "cancelled"]
TemperatureSource = Literal["auto", "manual"]
TreatmentKind = Literal["protection", "fertilising"]
UseType = Literal["surface", "closedSpace", "seed"]
TreatedQuantityUnit = Literal["m2", "m3", "kg", "t"]
DoseUnit = Literal[
    "l/ha",
    "kg/ha",
    "ml/100l",
    "g/100l",
    "ml/ha",
    "g/ha",
    "%",
    "ml/100m2",
    "g/100m2",
    "ml/m3",
    "g/m3",
    "ml/100kg",
    "g/100kg",
    "pcs/ha",
]
WorkType = Literal["pruning", "mowing", "other"]
HarvestUnit = Literal["kg", "t", "box"]
ProductKind = Literal["ppp", "fertiliser", "other"]
PurchaseUnit = Literal["l", "ml", "kg", "g", "t", "pcs"]
VersionReason = Literal["replaced", "conflict", "purged"]

MAX_LIST_LENGTH = 500
MAX_PRODUCT_LINE_COUNT = 100
MAX_UTC_OFFSET_MINUTES = 18 * 60
DEFAULT_TIME_ZONE = ZoneInfo("Europe/Warsaw")
DETAIL_FIELDS = {"treatment": "treatment", "fieldwork": "field_work", "harvest": "harvest"}

Count = Annotated[int, Field(ge=0, le=10_000)]


def get_default_timestamp() -> datetime:
    return truncate_to_milliseconds(get_current_time())


class Record(Schema):
    id: UUID
    created_at: Timestamp = Field(default_factory=get_default_timestamp)
    updated_at: Timestamp = Field(default_factory=get_default_timestamp)
    deleted_at: Timestamp | None = None


class Plot(Record):
    parent_id: UUID | None = None
    name: Annotated[Text, StringConstraints(min_length=1, max_length=60)]
    area_ha: PositiveDecimal
    crop: ShortText
    variety: ShortText | None = None
    archived: bool = False
    notes: LongText | None = None
    parcel_ids: list[ShortText] = Field(default=[], max_length=MAX_LIST_LENGTH)
    aid_field_label: ShortText | None = None
    eppo_code: ShortText | None = None


class TreatedPlot(Schema):
    """The treated area of a plot, with a snapshot of the plot at the time of the treatment."""

    plot_id: UUID
    area_ha: PositiveDecimal
    name: ShortText
    crop: ShortText
    eppo_code: ShortText | None = None
    parcel_ids: list[ShortText] = Field(default=[], max_length=MAX_LIST_LENGTH)
    aid_field_label: ShortText | None = None


class ProductLine(Schema):
    id: UUID
    product_ref: RequiredText
    product_name: RequiredText
    dose: PositiveDecimal
    dose_unit: DoseUnit
    permit_no: ShortText | None = None
    phi_days: Count | None = None
    reason: ShortText | None = None


class TreatmentDetail(Schema):
    kind: TreatmentKind
    water_l_ha: NonNegativeDecimal | None = None
    threat_id: ShortText | None = None
    sprayer: ShortText | None = None
    use_type: UseType | None = None
    bbch_stage: ShortText | None = None
    wind_ms: NonNegativeDecimal | None = None
    treated_quantity: PositiveDecimal | None = None
    treated_quantity_unit: TreatedQuantityUnit | None = None
    contractor_name: ShortText | None = None
    treated_plots: list[TreatedPlot] = Field(default=[], max_length=MAX_LIST_LENGTH)
    product_lines: list[ProductLine] = Field(default=[], max_length=MAX_PRODUCT_LINE_COUNT)


class FieldWorkDetail(Schema):
    work_type: WorkType
    other_label: ShortText | None = None
    hours: NonNegativeDecimal | None = None


class HarvestDetail(Schema):
    crop: ShortText
    quantity: PositiveDecimal
    unit: HarvestUnit


class Entry(Record):
    type: EntryType
    status: EntryStatus
    date: Timestamp
    utc_offset_minutes: int = Field(
        default_factory=int,
        ge=-MAX_UTC_OFFSET_MINUTES,
        le=MAX_UTC_OFFSET_MINUTES,
    )
    plot_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)
    contractor_id: UUID | None = None
    notes: LongText | None = None
    temperature_c: DecimalString | None = None
    temp_source: TemperatureSource | None = None
    reminder_at: Timestamp | None = None
    treatment: TreatmentDetail | None = None
    field_work: FieldWorkDetail | None = None
    harvest: HarvestDetail | None = None

    @model_validator(mode="after")
    def check_detail(self) -> Self:
        for entry_type, field_name in DETAIL_FIELDS.items():
            if (getattr(self, field_name) is not None) != (self.type == entry_type):
                raise PydanticCustomError(
                    "detail_mismatch", "An entry must have the detail of its type, and no other"
                )
        return self

    @model_validator(mode="after")
    def set_default_utc_offset(self) -> Self:
        if "utc_offset_minutes" not in self.model_fields_set:
            offset = self.date.astimezone(DEFAULT_TIME_ZONE).utcoffset() or timedelta()
            self.utc_offset_minutes = offset // timedelta(minutes=1)
        return self


class LabelValues(Schema):
    """Values for one crop that the user copied from a product's label."""

    crop: ShortText
    phi_days: Count | None = None
    max_applications: Count | None = None


class MyProduct(Record):
    register_id: ShortText | None = None
    name: RequiredText
    kind: ProductKind
    notes: LongText | None = None
    permit_no: ShortText | None = None
    label_values: list[LabelValues] = Field(default=[], max_length=MAX_LIST_LENGTH)


class Purchase(Record):
    product_ref: RequiredText
    product_name: ShortText | None = None
    date: CalendarDate
    quantity: PositiveDecimal
    unit: PurchaseUnit
    price_pln: NonNegativeDecimal
    seller: ShortText | None = None
    invoice_no: ShortText | None = None


class Contractor(Record):
    name: RequiredText
    phone: ShortText | None = None
    notes: LongText | None = None


class EntryVersion(Schema):
    id: UUID
    reason: VersionReason
    recorded_at: Timestamp
    entry: Entry


class EntryVersionList(Schema):
    items: list[EntryVersion]
