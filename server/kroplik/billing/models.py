from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kroplik.billing.schemas import StoreName
from kroplik.core.database import Base, build_enum_type


class SubscriptionRow(Base):
    """The newest verified report of one store subscription."""

    __tablename__ = "store_subscriptions"

    store: Mapped[StoreName] = mapped_column(build_enum_type(StoreName, "store"), primary_key=True)
    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    # Google may keep reporting a token as active after a newer one has replaced it.
    replaced_at: Mapped[datetime | None]

    @property
    def access_ends_at(self) -> datetime:
        paid_until = max(self.expires_at, self.grace_expires_at or self.expires_at)
        return min(paid_until, self.revoked_at or paid_until, self.replaced_at or paid_until)
