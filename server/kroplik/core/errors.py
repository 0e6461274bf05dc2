"""The one error shape of the API, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from kroplik.core.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 50

logger = logging.getLogger(__name__)


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(HTTPException):
    """A refusal with a stable `code`. `fields` maps the path of each bad field to a code."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.body = ErrorBody(code=code, message=message, fields=fields)

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(exclude_none=True), self.status_code, self.headers)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if not isinstance(error, ApiError):
            code = HTTPStatus(error.status_code).name.lower()
            error = ApiError(error.status_code, code, error.detail, headers=error.headers)
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        paths = [".".join(map(str, problem["loc"][1:] or problem["loc"])) for problem in problems]
        return ApiError(
            422,
            "validation_failed",
            f"{paths[0]}: {problems[0]['msg']}",
            fields={path: problem["type"] for path, problem in zip(paths, problems, strict=True)},
        ).build_response()

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return ApiError(
            503, "service_unavailable", "The database is unavailable", headers={"Retry-After": "5"}
        ).build_response()
