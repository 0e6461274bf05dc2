import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from kroplik.accounts.router import router as accounts_router
from kroplik.auth.router import router as auth_router
from kroplik.billing.router import router as billing_router
from kroplik.core.database import Database
from kroplik.core.errors import ErrorBody, add_error_handlers
from kroplik.core.middleware import RequestLimitMiddleware, RequestLogMiddleware
from kroplik.health.router import router as health_router
from kroplik.live.listener import ChangeListener
from kroplik.live.router import router as live_router
from kroplik.push.router import router as push_router
from kroplik.records.router import router as records_router
from kroplik.register.router import router as register_router
from kroplik.services import Services
from kroplik.settings import Settings
from kroplik.sync.router import router as sync_router
from kroplik.weather.router import router as weather_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    records_router,
    sync_router,
    live_router,
    register_router,
    billing_router,
    weather_router,
    push_router,
]


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    listener_task = asyncio.create_task(app.state.change_listener.listen_forever())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    await app.state.database.close()


def create_api() -> FastAPI:
    """Return the routes without settings or services, which is all that OpenAPI needs."""
    app = FastAPI(
        title="Kroplik API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=build_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.database = Database(settings)
    app.state.change_listener = ChangeListener(settings.database_url)

    # The last one added runs first, so every error response gets the CORS headers.
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After", "X-Request-Id"],
    )
    return app
