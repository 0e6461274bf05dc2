from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, LargeBinary
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kroplik.core.database import Base


class RegisterEditionRow(Base):
    """The single row that describes the register now in use."""

    __tablename__ = "register_edition"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    edition_date: Mapped[date]
    source: Mapped[str]
    product_count: Mapped[int]
    # New with every import, also of the same edition, so that processes drop their search index.
    import_id: Mapped[UUID]


class RegisterProductRow(Base):
    """Never deleted, because users' records refer to it."""

    __tablename__ = "register_products"

    register_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    permit_no: Mapped[str]
    permit_expiry: Mapped[date | None]
    sale_by_date: Mapped[date | None]
    use_by_date: Mapped[date | None]
    product_type: Mapped[str]
    active_substances: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    is_withdrawn: Mapped[bool]
    edition_date: Mapped[date]
    source: Mapped[str]
    label_source_url: Mapped[str | None]


class RegisterUseRow(Base):
    """One row of the uses file; the API repeats it for each of its crops."""

    __tablename__ = "register_uses"

    register_id: Mapped[str] = mapped_column(
        ForeignKey("register_products.register_id"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    crops: Mapped[list[str]]
    threat: Mapped[str]
    dose: Mapped[str]
    max_doses: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    timing: Mapped[str | None]
    bbch_range: Mapped[str | None]
    max_applications: Mapped[int | None]
    phi_days: Mapped[int | None]


class RegisterLabelRow(Base):
    """A cached PDF. The ministry publishes a changed label under a new URL."""

    __tablename__ = "register_labels"

    source_url: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes] = mapped_column(LargeBinary)
