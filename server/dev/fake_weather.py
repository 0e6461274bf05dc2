from decimal import Decimal

from kroplik.weather.schemas import Weather


class FakeWeatherProvider:
    async def fetch_weather(self, latitude: Decimal, longitude: Decimal) -> Weather:
        return Weather(temperature_c=Decimal("18.5"), wind_ms=Decimal("2.1"))
