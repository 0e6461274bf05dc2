from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kroplik.core.database import Base


class SignInCodeRow(Base):
    """A sent code. Rows outlive their codes because the rate limits count them."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "client_hash", "created_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    client_hash: Mapped[str]
    code_hash: Mapped[str]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)


class AuthSessionRow(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
