"""The tables of the five record types.

Every key starts with account_id, so an id never reaches a row of another account. Columns and
relationships carry the names of their schema fields: records.mapping relies on it.
"""

import datetime as dt
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kroplik.accounts.models import AccountKey
from kroplik.core.database import Base, build_enum_type
from kroplik.records import schemas


def build_record_indexes(table_name: str) -> tuple[Index, Index]:
    """Return the indexes that serve the pull and the purge."""
    return (
        # The predicate holds for every row. It hides the index from lookups by id, for which the
        # planner would choose it when its statistics lack the account, and scan all its rows.
        Index(
            None,
            "account_id",
            "changed_at",
            unique=True,
            postgresql_where=text("changed_at IS NOT NULL"),
        ),
        Index(
            f"ix_{table_name}_deleted",
            "changed_at",
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
    )


def build_owner_key(owner_table: str, owner_column: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["account_id", "record_id"],
        [f"{owner_table}.account_id", f"{owner_table}.{owner_column}"],
        ondelete="CASCADE",
    )


class RecordRow(Base):
    __abstract__ = True

    account_id: Mapped[AccountKey]
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]
    deleted_at: Mapped[dt.datetime | None]
    # The server's time of the last write, which orders the pull.
    changed_at: Mapped[dt.datetime]


class DetailRow(Base):
    """An object nested in a record."""

    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    record_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)


class ListItemRow(DetailRow):
    """An item of a list nested in a record."""

    __abstract__ = True

    list_index: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)


class PlotRow(RecordRow):
    __tablename__ = "plots"
    __table_args__ = (
        *build_record_indexes("plots"),
        ForeignKeyConstraint(["account_id", "parent_id"], ["plots.account_id", "plots.id"]),
        CheckConstraint("parent_id <> id", name="parent_id"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name"),
        CheckConstraint("area_ha > 0", name="area_ha"),
    )

    parent_id: Mapped[UUID | None]
    name: Mapped[str]
    area_ha: Mapped[Decimal]
    crop: Mapped[str]
    variety: Mapped[str | None]
    archived: Mapped[bool]
    notes: Mapped[str | None]
    parcel_ids: Mapped[list[str]]
    aid_field_label: Mapped[str | None]
    eppo_code: Mapped[str | None]


class ContractorRow(RecordRow):
    __tablename__ = "contractors"
    __table_args__ = build_record_indexes("contractors")

    name: Mapped[str]
    phone: Mapped[str | None]
    notes: Mapped[str | None]


class LabelValuesRow(ListItemRow):
    __tablename__ = "label_values"
    __table_args__ = (build_owner_key("my_products", "id"),)

    crop: Mapped[str]
    phi_days: Mapped[int | None]
    max_applications: Mapped[int | None]


class MyProductRow(RecordRow):
    __tablename__ = "my_products"
    __table_args__ = (*build_record_indexes("my_products"), Index(None, "id"))

    register_id: Mapped[str | None]
    name: Mapped[str]
    kind: Mapped[str] = mapped_column(build_enum_type(schemas.ProductKind, "kind"))
    notes: Mapped[str | None]
    permit_no: Mapped[str | None]
    label_values: Mapped[list[LabelValuesRow]] = relationship(viewonly=True)


class PurchaseRow(RecordRow):
    __tablename__ = "purchases"
    __table_args__ = (
        *build_record_indexes("purchases"),
        CheckConstraint("quantity > 0", name="quantity"),
        CheckConstraint("price_pln >= 0", name="price_pln"),
    )

    product_ref: Mapped[str]
    product_name: Mapped[str | None]
    date: Mapped[dt.date]
    quantity: Mapped[Decimal]
    unit: Mapped[str] = mapped_column(build_enum_type(schemas.PurchaseUnit, "unit"))
    price_pln: Mapped[Decimal]
    seller: Mapped[str | None]
    invoice_no: Mapped[str | None]


class TreatedPlotRow(ListItemRow):
    __tablename__ = "treated_plots"
    __table_args__ = (
        build_owner_key("treatment_details", "record_id"),
        CheckConstraint("area_ha > 0", name="area_ha"),
    )

    plot_id: Mapped[UUID]
    area_ha: Mapped[Decimal]
    name: Mapped[str]
    crop: Mapped[str]
    eppo_code: Mapped[str | None]
    parcel_ids: Mapped[list[str]]
    aid_field_label: Mapped[str | None]


class ProductLineRow(ListItemRow):
    __tablename__ = "product_lines"
    __table_args__ = (
        build_owner_key("treatment_details", "record_id"),
        CheckConstraint("dose > 0", name="dose"),
    )

    id: Mapped[UUID]
    product_ref: Mapped[str]
    product_name: Mapped[str]
    dose: Mapped[Decimal]
    dose_unit: Mapped[str] = mapped_column(build_enum_type(schemas.DoseUnit, "dose_unit"))
    permit_no: Mapped[str | None]
    phi_days: Mapped[int | None]
    reason: Mapped[str | None]


class TreatmentDetailRow(DetailRow):
    __tablename__ = "treatment_details"
    __table_args__ = (build_owner_key("entries", "id"),)

    kind: Mapped[str] = mapped_column(build_enum_type(schemas.TreatmentKind, "kind"))
    water_l_ha: Mapped[Decimal | None]
    threat_id: Mapped[str | None]
    sprayer: Mapped[str | None]
    use_type: Mapped[str | None] = mapped_column(build_enum_type(schemas.UseType, "use_type"))
    bbch_stage: Mapped[str | None]
    wind_ms: Mapped[Decimal | None]
    treated_quantity: Mapped[Decimal | None]
    treated_quantity_unit: Mapped[str | None] = mapped_column(
        build_enum_type(schemas.TreatedQuantityUnit, "treated_quantity_unit")
    )
    contractor_name: Mapped[str | None]
    treated_plots: Mapped[list[TreatedPlotRow]] = relationship(viewonly=True)
    product_lines: Mapped[list[ProductLineRow]] = relationship(viewonly=True)


class FieldWorkDetailRow(DetailRow):
    __tablename__ = "field_work_details"
    __table_args__ = (build_owner_key("entries", "id"),)

    work_type: Mapped[str] = mapped_column(build_enum_type(schemas.WorkType, "work_type"))
    other_label: Mapped[str | None]
    hours: Mapped[Decimal | None]


class HarvestDetailRow(DetailRow):
    __tablename__ = "harvest_details"
    __table_args__ = (
        build_owner_key("entries", "id"),
        CheckConstraint("quantity > 0", name="quantity"),
    )

    crop: Mapped[str]
    quantity: Mapped[Decimal]
    unit: Mapped[str] = mapped_column(build_enum_type(schemas.HarvestUnit, "unit"))


class EntryRow(RecordRow):
    __tablename__ = "entries"
    __table_args__ = (
        *build_record_indexes("entries"),
        ForeignKeyConstraint(
            ["account_id", "contractor_id"], ["contractors.account_id", "contractors.id"]
        ),
    )

    type: Mapped[str] = mapped_column(build_enum_type(schemas.EntryType, "type"))
    status: Mapped[str] = mapped_column(build_enum_type(schemas.EntryStatus, "status"))
    date: Mapped[dt.datetime]
    utc_offset_minutes: Mapped[int]
    plot_ids: Mapped[list[UUID]]
    contractor_id: Mapped[UUID | None]
    notes: Mapped[str | None]
    temperature_c: Mapped[Decimal | None]
    temp_source: Mapped[str | None] = mapped_column(
        build_enum_type(schemas.TemperatureSource, "temp_source")
    )
    reminder_at: Mapped[dt.datetime | None]
    treatment: Mapped[TreatmentDetailRow | None] = relationship(viewonly=True)
    field_work: Mapped[FieldWorkDetailRow | None] = relationship(viewonly=True)
    harvest: Mapped[HarvestDetailRow | None] = relationship(viewonly=True)


class EntryVersionRow(Base):
    """A version that is no longer current. It has no foreign key, as it outlives a purge."""

    __tablename__ = "entry_versions"

    account_id: Mapped[AccountKey]
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Derived from the content, so that a repeated write adds no second row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    reason: Mapped[str] = mapped_column(build_enum_type(schemas.VersionReason, "reason"))
    recorded_at: Mapped[dt.datetime]
    entry: Mapped[dict[str, Any]] = mapped_column(JSONB)
