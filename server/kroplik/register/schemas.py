from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from kroplik.core.schemas import Schema


class RegisterSource(StrEnum):
    STARTER = "starter"
    FULL = "full"


class RegisterDoseUnit(StrEnum):
    L_PER_HA = "l/ha"
    KG_PER_HA = "kg/ha"
    ML_PER_HA = "ml/ha"
    G_PER_HA = "g/ha"
    PIECES_PER_HA = "pcs/ha"
    PERCENT = "%"
    ML_PER_100_L = "ml/100l"
    G_PER_100_L = "g/100l"
    ML_PER_100_M2 = "ml/100m2"
    G_PER_100_M2 = "g/100m2"
    ML_PER_M3 = "ml/m3"
    G_PER_M3 = "g/m3"
    ML_PER_100_KG = "ml/100kg"
    G_PER_100_KG = "g/100kg"


class DoseLimit(Schema):
    model_config = ConfigDict(frozen=True)

    value: str
    unit: RegisterDoseUnit


class ActiveSubstance(Schema):
    name: str
    content: str


class RegisterUse(Schema):
    crop: str = Field(description="One crop, with any growing conditions in parentheses.")
    threat: str = Field(description="A comma list of threats or purposes; may be empty.")
    dose: str = Field(description="The text to show.")
    max_doses: list[DoseLimit] = Field(description="Limits per application; empty when unknown.")
    timing: str | None
    bbch_range: str | None = Field(
        description='"60", "30-59" or "10-18, 30-59". "93-00" runs over winter.'
    )
    max_applications: int | None
    phi_days: int | None


class RegisterProductBase(Schema):
    register_id: str
    name: str
    permit_no: str
    permit_expiry: date | None
    sale_by_date: date | None
    use_by_date: date | None
    product_type: str
    active_substances: list[ActiveSubstance]
    is_withdrawn: bool = Field(description="The current edition no longer lists the product.")


class RegisterProductSummary(RegisterProductBase):
    matching_crops: list[str] = Field(
        description="Crops of the uses that match `threat`; empty without that filter."
    )


class RegisterProduct(RegisterProductBase):
    label_pdf_url: str | None = Field(description="A path on this API; null when none is known.")
    labels_page_url: str = Field(description="The ministry's page that lists all labels.")
    edition_date: date = Field(description="The last imported edition that listed the product.")
    source: RegisterSource
    uses: list[RegisterUse]


class RegisterEdition(Schema):
    date: date
    source: RegisterSource
    product_count: int


class RegisterSearchResult(Schema):
    items: list[RegisterProductSummary]
    total_count: int
    edition: RegisterEdition


_FilterText = Annotated[str, Field(max_length=200)]


class RegisterSearchQuery(BaseModel):
    q: _FilterText = Field(
        "", description="Words of a name, an active substance or a permit number."
    )
    crop: list[_FilterText] = Field([], max_length=50, description="Any of these crops.")
    type: _FilterText = Field("", description='A part of `productType`, such as "fungicyd".')
    threat: list[_FilterText] = Field([], max_length=100, description="Any of these whole names.")
    limit: int = Field(30, ge=1, le=500)
    offset: int = Field(0, ge=0, le=100_000)
