from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kroplik.accounts.schemas import AreaUnit, EntitlementStatus, UserType
from kroplik.core.database import Base, build_enum_type

AccountKey = Annotated[
    UUID,
    mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-2),
]


class AccountRow(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # The newest change time issued for this account.
    changed_at: Mapped[datetime]
    # The change time of the newest purged delete. An older cursor needs a full resync.
    purged_through: Mapped[datetime | None]


class ChangeTimeRow(Base):
    """Every change time issued. A cursor missing here comes from after a restored backup."""

    __tablename__ = "change_times"

    account_id: Mapped[AccountKey]
    changed_at: Mapped[datetime] = mapped_column(primary_key=True)


class ProfileRow(Base):
    __tablename__ = "profiles"
    __table_args__ = (CheckConstraint("reminder_lead_min >= 0", name="reminder_lead_min"),)

    account_id: Mapped[AccountKey]
    id: Mapped[UUID]
    user_type: Mapped[UserType] = mapped_column(build_enum_type(UserType, "user_type"))
    farm_name: Mapped[str | None]
    area_unit: Mapped[AreaUnit] = mapped_column(build_enum_type(AreaUnit, "area_unit"))
    reminder_lead_min: Mapped[int]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class EntitlementRow(Base):
    __tablename__ = "entitlements"
    __table_args__ = (CheckConstraint("entries_used >= 0", name="entries_used"),)

    account_id: Mapped[AccountKey]
    status: Mapped[EntitlementStatus] = mapped_column(build_enum_type(EntitlementStatus, "status"))
    expires_at: Mapped[datetime | None]
    entries_used: Mapped[int]
