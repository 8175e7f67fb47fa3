"""Every error that the API can return."""

from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """The cause of an error. Clients choose their own text by it."""

    status_code: int
    message: str

    def __new__(cls, value: str, status_code: int, message: str) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        member.message = message
        return member

    UNAUTHENTICATED = "unauthenticated", 401, "The bearer token is missing, invalid or revoked"
    INVALID_CODE = "invalid_code", 401, "The code is wrong or has expired"
    ACCOUNT_BANNED = "account_banned", 403, "This account is banned"
    NOT_FOUND = "not_found", 404, "Not found"
    METHOD_NOT_ALLOWED = "method_not_allowed", 405, "Method not allowed"

    EDIT_WINDOW_CLOSED = "edit_window_closed", 409, "A report can be edited for 30 days only"
    PHOTO_LIMIT_REACHED = "photo_limit_reached", 409, "Photo limit reached"
    VOICE_LIMIT_REACHED = "voice_limit_reached", 409, "Voice attachment limit reached"
    OWN_REPORT = "own_report", 409, "This action is not available on your own report"
    ALREADY_OFFERED = "already_offered", 409, "You have already made an offer on this report"
    APPEAL_CLOSED = "appeal_closed", 409, "The appeal is closed"
    OFFER_WITHDRAWN = "offer_withdrawn", 409, "The offer was withdrawn"
    CONTACT_REQUEST_CLOSED = "contact_request_closed", 409, "The request is no longer pending"

    PAYLOAD_TOO_LARGE = "payload_too_large", 413, "The request body is too large"

    INVALID_INPUT = "invalid_input", 422, "The request is invalid"
    INVALID_EMAIL = "invalid_email", 422, "The e-mail address is invalid"
    TIME_IN_FUTURE = "time_in_future", 422, "Time cannot be in the future"
    TIME_TOO_OLD = "time_too_old", 422, "Time cannot be more than 90 days back"
    INVALID_POSITION = "invalid_position", 422, "Position 0,0 means that there was no fix"
    INVALID_PLATE = "invalid_plate", 422, "A plate must have 2 to 10 letters or digits"
    INVALID_IMAGE = "invalid_image", 422, "Expected a JPEG, PNG or WebP of up to 50 megapixels"
    INVALID_CONTACT_DETAIL = "invalid_contact_detail", 422, "Expected an e-mail or phone number"

    TOO_MANY_ATTEMPTS = "too_many_attempts", 429, "Too many attempts; request a new code"
    TOO_MANY_CODES = "too_many_codes", 429, "Too many codes were requested; try again later"
    DAILY_LIMIT_REACHED = "daily_limit_reached", 429, "Daily limit reached"
    EDIT_LIMIT_REACHED = "edit_limit_reached", 429, "Time, position and vehicle allow 10 edits"

    INTERNAL_ERROR = "internal_error", 500, "Internal server error"
    DATABASE_UNAVAILABLE = "database_unavailable", 503, "The database is unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable", 503, "The e-mail could not be sent"
    MEDIA_UNAVAILABLE = "media_unavailable", 503, "The media store is unavailable"


class ApiError(Exception):
    """An expected failure. `field` is the camelCase name of the invalid input, if any."""

    def __init__(self, code: ErrorCode, *, field: str | None = None) -> None:
        super().__init__(code.message)
        self.code = code
        self.field = field
