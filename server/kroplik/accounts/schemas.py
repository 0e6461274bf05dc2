from typing import Literal
from uuid import UUID

from pydantic import Field

from kroplik.core.schemas import Schema, ShortText, Timestamp

UserType = Literal["hobby", "pro"]
AreaUnit = Literal["ha", "a"]
EntitlementStatus = Literal["trial", "active", "expired"]

MAX_REMINDER_LEAD_MINUTES = 365 * 24 * 60


class Profile(Schema):
    id: UUID
    user_type: UserType
    farm_name: ShortText | None = None
    area_unit: AreaUnit
    reminder_lead_min: int = Field(default=60, ge=0, le=MAX_REMINDER_LEAD_MINUTES)
    created_at: Timestamp
    updated_at: Timestamp


class Entitlement(Schema):
    status: EntitlementStatus
    expires_at: Timestamp | None = None
    entries_used: int
