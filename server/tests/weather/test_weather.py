from dataclasses import replace

import httpx
import pytest

from kroplik.weather.provider import OpenMeteoProvider

WEATHER_PATH = "/weather?lat=51.86543&lon=20.86789"


def build_forecast(temperature_unit="°C", wind_unit="m/s"):
    return {
        "current": {"time": "2027-05-13T04:15", "temperature_2m": 12.3, "wind_speed_10m": 3.6},
        "current_units": {"temperature_2m": temperature_unit, "wind_speed_10m": wind_unit},
    }


@pytest.fixture
def services(services):
    return replace(services, weather=OpenMeteoProvider("http://weather.test/base/"))


@pytest.fixture
def forecast_route(respx_mock):
    return respx_mock.get("http://weather.test/base/v1/forecast")


def test_returns_temperature_and_wind(device, forecast_route):
    forecast_route.respond(json=build_forecast())

    assert device.get(WEATHER_PATH).json() == {"temperatureC": "12.3", "windMs": "3.6"}


def test_sends_coordinates_rounded_to_two_decimals(device, forecast_route):
    forecast_route.respond(json=build_forecast())

    device.get(WEATHER_PATH)

    assert dict(forecast_route.calls.last.request.url.params) == {
        "latitude": "51.87",
        "longitude": "20.87",
        "current": "temperature_2m,wind_speed_10m",
        "wind_speed_unit": "ms",
    }


def test_leaves_out_wind_in_another_unit(device, forecast_route):
    forecast_route.respond(json=build_forecast(wind_unit="km/h"))

    assert device.get(WEATHER_PATH).json() == {"temperatureC": "12.3", "windMs": None}


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json=build_forecast(temperature_unit="°F")),
        httpx.ReadTimeout("timeout"),
    ],
)
def test_answers_503_when_the_provider_fails(device, forecast_route, outcome):
    forecast_route.side_effect = [outcome]

    response = device.get(WEATHER_PATH)

    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")


def test_answers_503_without_a_provider(device, client, services):
    client.app.state.services = replace(services, weather=None)

    assert device.get(WEATHER_PATH).status_code == 503


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=nan&lon=0", "lat=0&lon=1e999", "lat=0"])
def test_refuses_bad_coordinates(device, query):
    assert device.get(f"/weather?{query}").status_code == 422
