"""The exception hierarchy and the handlers that turn it into {code, detail} responses."""

import logging
from http import HTTPStatus

from asyncpg import ForeignKeyViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, SQLAlchemyError
from starlette.exceptions import HTTPException

from pacefolk.core.database_timeouts import is_transient_error
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.logs import describe_exception
from pacefolk.core.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_ISSUE_COUNT = 10
ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """A refused request. detail is for developers; the app shows the text mapped to code."""

    status_code: int
    code: ErrorCode

    def __init__(self, detail: str, code: ErrorCode | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code


class UnauthenticatedError(ApiError):
    """The session is missing, expired or revoked. The app returns to sign-in on this status."""

    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    """The row does not exist or is hidden from the viewer. The two are indistinguishable."""

    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT

    def __init__(self, detail: str, code: ErrorCode) -> None:
        super().__init__(detail, code)


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE


def build_error_response(status_code: int, code: ErrorCode, detail: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
            for issue in error.errors()[:MAX_REPORTED_ISSUE_COUNT]
        )
        return build_error_response(422, ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(HTTPException)
    async def handle_routing_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        """Answer 404 if another transaction deleted a referenced row after the request read it."""
        cause = error.driver_exception
        if not isinstance(cause, ForeignKeyViolationError):
            raise error
        logger.warning("A referenced row does not exist: constraint_name=%s", cause.constraint_name)
        return build_error_response(404, ErrorCode.NOT_FOUND, "a referenced row does not exist")

    @app.exception_handler(OSError)
    @app.exception_handler(SQLAlchemyError)
    async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
        if not is_transient_error(error):
            raise error
        logger.warning("Storage is unavailable: %s", describe_exception(error))
        detail = "PostgreSQL or MEDIA_DIRECTORY is unavailable or overloaded"
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, detail)
