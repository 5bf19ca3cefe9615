"""The one error format of HTTP responses and socket events."""

import logging
from http import HTTPStatus
from typing import Self, TypeVar

from gunicorn.http.errors import ParseException
from pydantic import MISSING, BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import BadRequest, HTTPException

from crewfox.schemas import NO_NUL_PATTERN, Schema

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=BaseModel)


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | MISSING = MISSING


class ApiError(Exception):
    """An error that is reported to the client and rolls back the transaction.

    `message` is technical. The app maps `code` to the user's words. The keys of `field_errors`
    are dotted camelCase field paths.
    """

    status: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"

    def __init__(
        self, message: str, *, code: str | None = None, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}

    def to_schema(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=self.message, field_errors=self.field_errors or MISSING
        )


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"

    @classmethod
    def for_field(cls, field_path: str, problem: str, *, code: str | None = None) -> Self:
        message = f"{field_path} {problem}."
        return cls(message, code=code, field_errors={field_path: message})


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def convert_validation_error(error: ValidationError) -> ValidationFailedError:
    field_errors: dict[str, str] = {}
    for detail in error.errors(include_input=False):
        path = ".".join(str(part) for part in detail["loc"]) or "body"
        has_nul = detail.get("ctx", {}).get("pattern") == NO_NUL_PATTERN
        field_errors.setdefault(
            path, "String should not contain NUL characters" if has_nul else detail["msg"]
        )
    first_path, first_message = next(iter(field_errors.items()))
    return ValidationFailedError(f"{first_path}: {first_message}", field_errors=field_errors)


def parse_json(schema: type[ModelT], data: str | bytes) -> ModelT:
    """Validate client-supplied `data`, or raise `ValidationFailedError`."""
    try:
        return schema.model_validate_json(data)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def convert_exception(error: Exception) -> ApiError:
    """Return the `ApiError` to report for `error`, and log `error` if it is unexpected."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        return _convert_http_exception(error)
    if isinstance(error, ParseException):
        return _convert_http_exception(BadRequest("The body's chunked encoding is malformed."))
    if isinstance(error, OperationalError | PoolTimeoutError):
        # Without a traceback, because an outage or overload fails every request.
        logger.error("The database is unavailable or busy: %s", error)
        return ServiceUnavailableError("The database is unavailable or busy. Retry the request.")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError("The server failed to process the request.")


def _convert_http_exception(error: HTTPException) -> ApiError:
    message = error.description or error.name
    if error.code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return PayloadTooLargeError(message)
    api_error = ApiError(message, code=error.name.lower().replace(" ", "_"))
    api_error.status = error.code or api_error.status
    api_error.headers = {
        name: value for name, value in error.get_headers() if name != "Content-Type"
    }
    return api_error
