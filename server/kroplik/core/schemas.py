"""The base class and the field types of all request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from kroplik.core.clock import truncate_to_milliseconds

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_DECIMAL = 1_000_000_000
MAX_DECIMAL_PLACES = 30


def require_fields_with_defaults(schema: dict[str, Any], model: type[BaseModel]) -> None:
    """List every field that cannot be null as required, so that generated types are exact."""
    schema["required"] = [
        field.alias or name
        for name, field in model.model_fields.items()
        if field.default is not None
    ]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_extra=require_fields_with_defaults,
    )


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("year_out_of_range", "The year must be from 1900 to 2200")
    return value


def normalize_timestamp(value: datetime) -> datetime:
    # The first check keeps the conversion from overflowing; the conversion can change the year.
    check_year(value)
    utc_value = value.astimezone(UTC)
    check_year(utc_value)
    return truncate_to_milliseconds(utc_value)


def format_timestamp(value: datetime) -> str:
    """Format `value` as JavaScript's `toISOString` does."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def remove_time_part(value: object) -> object:
    return value.partition("T")[0] if isinstance(value, str) else value


def format_decimal(value: Decimal) -> str:
    if value.is_zero():
        return "0"
    text = format(value, "f")
    return text.rstrip("0").rstrip(".") if "." in text else text


def normalize_decimal(value: Decimal) -> Decimal:
    # The exponent is checked before formatting: 1e-999999999 has a gigabyte of digits.
    if value.copy_abs() > MAX_DECIMAL or int(value.as_tuple().exponent) < -MAX_DECIMAL_PLACES:
        raise PydanticCustomError("decimal_out_of_range", "The number has too many digits")
    return Decimal(format_decimal(value))


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, BeforeValidator(remove_time_part), AfterValidator(check_year)]

DecimalString = Annotated[
    Decimal,
    AfterValidator(normalize_decimal),
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal"}),
]
PositiveDecimal = Annotated[DecimalString, Field(gt=0)]
NonNegativeDecimal = Annotated[DecimalString, Field(ge=0)]

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, StringConstraints(max_length=500)]
RequiredText = Annotated[Text, StringConstraints(min_length=1, max_length=500)]
LongText = Annotated[Text, StringConstraints(max_length=20_000)]
