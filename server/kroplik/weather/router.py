import logging
from decimal import Decimal
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from kroplik.core.errors import ApiError
from kroplik.dependencies import ServicesDep, authenticate_request
from kroplik.weather.provider import WeatherError
from kroplik.weather.schemas import Weather

router = APIRouter(tags=["weather"], dependencies=[Depends(authenticate_request)])

logger = logging.getLogger(__name__)


def round_coordinate(degrees: float) -> Decimal:
    """Round to about 1 km, so that the provider cannot locate a farm."""
    return Decimal(f"{degrees:.2f}")


@router.get("/weather")
async def get_weather(
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
    services: ServicesDep,
) -> Weather:
    """Return the current temperature and wind. The coordinates are not stored or logged."""
    if services.weather is None:
        raise ApiError(503, "weather_unavailable", "WEATHER_API_URL is not set")
    try:
        return await services.weather.fetch_weather(round_coordinate(lat), round_coordinate(lon))
    except WeatherError as error:
        logger.warning("The weather provider failed: %s", error)
        raise ApiError(503, "weather_unavailable", "The weather provider failed") from error
