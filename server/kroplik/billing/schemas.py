from typing import Annotated, Literal

from pydantic import BaseModel, StringConstraints

from kroplik.core.schemas import Schema

StoreName = Literal["apple", "google"]

# Printable ASCII. A signed transaction with its certificates has about 6,000 characters.
Proof = Annotated[str, StringConstraints(max_length=60_000, pattern=r"^[ -~]+$")]


class StorePurchase(Schema):
    store: StoreName
    proof: Proof


class AppleNotification(Schema):
    signed_payload: Proof


class PubSubMessage(BaseModel):
    data: Proof


class GoogleNotification(BaseModel):
    message: PubSubMessage
