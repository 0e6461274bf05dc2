from decimal import Decimal
from typing import Literal, Protocol

import httpx
from pydantic import BaseModel, ValidationError

from kroplik.core.schemas import DecimalString
from kroplik.weather.schemas import Weather

TIMEOUT_SECONDS = 5


class WeatherError(Exception):
    """The provider failed, or its response is unusable."""


class WeatherProvider(Protocol):
    async def fetch_weather(self, latitude: Decimal, longitude: Decimal) -> Weather:
        """Return the current weather, or raise WeatherError."""


class OpenMeteoValues(BaseModel):
    temperature_2m: DecimalString
    wind_speed_10m: DecimalString | None = None


class OpenMeteoUnits(BaseModel):
    temperature_2m: Literal["°C"]
    wind_speed_10m: str | None = None


class OpenMeteoForecast(BaseModel):
    current: OpenMeteoValues
    current_units: OpenMeteoUnits


class OpenMeteoProvider:
    """A client of any server that speaks the Open-Meteo protocol."""

    def __init__(self, base_url: str) -> None:
        self._client = httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS)

    async def fetch_weather(self, latitude: Decimal, longitude: Decimal) -> Weather:
        parameters = {
            "latitude": str(latitude),
            "longitude": str(longitude),
            "current": "temperature_2m,wind_speed_10m",
            "wind_speed_unit": "ms",
        }
        try:
            response = await self._client.get("/v1/forecast", params=parameters)
            forecast = OpenMeteoForecast.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise WeatherError(type(error).__name__) from error

        # A server that ignores wind_speed_unit answers in km/h.
        has_expected_unit = forecast.current_units.wind_speed_10m == "m/s"
        return Weather(
            temperature_c=forecast.current.temperature_2m,
            wind_ms=forecast.current.wind_speed_10m if has_expected_unit else None,
        )
