from enum import StrEnum, auto

from emberday.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    REQUEST_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_OPERATION = auto()
    INVALID_REFERENCE = auto()
    INVALID_DATE = auto()

    PRO_REQUIRED = auto()
    INVALID_RECEIPT = auto()

    OWN_CODE = auto()
    ALREADY_FRIENDS = auto()
    CODE_NOT_FOUND = auto()
    TOO_MANY_ATTEMPTS = auto()
    SCHEDULE_NOT_SHARED = auto()
    CHALLENGE_FULL = auto()
    CHALLENGE_STARTED = auto()
    CHALLENGE_ENDED = auto()

    FREE_LIMIT_REACHED = auto()
    PRO_LIMIT_REACHED = auto()
    COACH_UNAVAILABLE = auto()

    CAPSULE_SEALED = auto()


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected failure. `message` is for developers; the app words `code` for its users."""

    status_code: int

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
