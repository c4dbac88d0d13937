"""The exception hierarchy and the handlers that turn it into {code, detail} responses."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.schemas import ApiModel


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
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return build_error_response(422, ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(HTTPException)
    async def handle_routing_error(_: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.INVALID_REQUEST
        return build_error_response(error.status_code, code, error.detail)
