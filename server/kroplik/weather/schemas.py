from kroplik.core.schemas import DecimalString, Schema


class Weather(Schema):
    temperature_c: DecimalString
    wind_ms: DecimalString | None = None
