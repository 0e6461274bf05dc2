"""ASGI middleware that applies to every HTTP request."""

import logging
import re
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kroplik.core.errors import ApiError
from kroplik.core.logs import request_id

MAX_BODY_BYTES = 1024 * 1024
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

logger = logging.getLogger("kroplik.request")


class RequestLogMiddleware:
    """Assigns a request id, logs one line a request, and answers unhandled errors with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        proxy_id = Headers(scope=scope).get("x-request-id", "")
        current_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
        request_id.set(current_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = current_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("Unhandled error")
            if status_code is None:
                error = ApiError(500, "internal_error", f"Request {current_id} failed")
                await error.build_response()(scope, receive, send_with_request_id)

        # The query string is left out: it holds coordinates and search terms.
        fields = {
            "method": scope["method"],
            "path": scope["path"],
            "status": status_code,
            "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("Request handled", extra={"fields": fields})


class RequestLimitMiddleware:
    """Refuses a body above MAX_BODY_BYTES, and a URL with NUL, which PostgreSQL cannot take."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
            error = ApiError(422, "validation_failed", "The URL contains a NUL character")
            await error.build_response()(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                raise ApiError(413, "body_too_large", f"The body exceeds {MAX_BODY_BYTES} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
