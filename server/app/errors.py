from typing import Any
from uuid import UUID


class ApiError(Exception):
    """An error that is reported to the client. `code` is stable; the app maps it to user text."""

    status_code: int
    default_code: str

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "invalid_token"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class InvalidStatusError(ConflictError):
    default_code = "invalid_status"


class IdConflictError(ConflictError):
    """A client-generated id that another record uses. The message reveals nothing about it."""

    def __init__(self, record_id: UUID) -> None:
        super().__init__(f"id={record_id} is not available", code="id_conflict")


class ContentTooLargeError(ApiError):
    status_code = 413
    default_code = "content_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """A rule violation of one request field. `field` is its camelCase name."""

    def __init__(self, message: str, *, field: str, code: str) -> None:
        field_error = {"field": field, "code": code, "message": message}
        super().__init__(message, code=code, details={"fields": [field_error]})


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    default_code = "internal_error"


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"
