"""Turns every exception into the one error body."""

import logging
from collections.abc import Mapping, Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from emberday.errors import ApiError, ErrorBody, ErrorCode

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 5
_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}
# Connection exception, transaction rollback, insufficient resources and operator intervention.
_TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and its constraint, without echoing the input."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _create_response(error.status_code, error.body.code, error.body.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return _create_response(422, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return _create_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_connection_error(_: Request, error: Exception) -> JSONResponse:
        logger.warning("The database is unavailable: %r", error)
        return _create_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(_TRANSIENT_SQLSTATE_CLASSES):
            return await handle_connection_error(request, error)
        raise error

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return _create_response(500, ErrorCode.INTERNAL_ERROR, "Unexpected server error.")


def _create_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)
