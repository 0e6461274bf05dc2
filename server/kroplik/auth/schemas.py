from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from kroplik.accounts.schemas import Entitlement, Profile
from kroplik.core.schemas import Schema

Language = Literal["pl", "en"]
# EmailStr removes outer spaces and lowers the domain only.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: EmailAddress
    language: Language | None = None


class CodeReceipt(Schema):
    expires_in_seconds: int


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResult(Schema):
    token: str
    user_id: UUID
    email: str
    profile: Profile | None
    entitlement: Entitlement
