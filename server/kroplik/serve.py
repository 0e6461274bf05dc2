"""The production entry point of the API."""

import logging

import uvicorn
from fastapi import FastAPI

from kroplik.app import create_app
from kroplik.core.logs import configure_logging
from kroplik.services import create_services
from kroplik.settings import HttpServerSettings, Settings, read_settings

# The only message that a client sends is its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than the proxy's keepalive_timeout, so that the proxy closes idle connections first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


def create_production_app() -> FastAPI:
    configure_logging()
    settings = read_settings(Settings)
    return create_app(settings, create_services(settings))


def run_http_server() -> None:
    server_settings = read_settings(HttpServerSettings)
    # Fail here, once, and not in each worker that uvicorn would keep restarting.
    create_production_app()
    uvicorn.run(
        "kroplik.serve:create_production_app",
        factory=True,
        host=server_settings.api_host,
        port=server_settings.api_port,
        workers=server_settings.api_worker_count,
        forwarded_allow_ips=server_settings.trusted_proxy_addresses,
        log_config=None,
        # At INFO, uvicorn logs client addresses and query strings.
        log_level=logging.WARNING,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
