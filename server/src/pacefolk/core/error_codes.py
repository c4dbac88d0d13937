"""The error codes of the API. The app maps each one to text in src/api/errorMessages.ts."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()

    EMAIL_TAKEN = auto()
    INVALID_CREDENTIALS = auto()
    TOO_MANY_ATTEMPTS = auto()
    PROFILE_REQUIRED = auto()
    ACCOUNT_SUSPENDED = auto()
    INVALID_CODE = auto()
    PASSWORD_REQUIRED = auto()
    INCORRECT_PASSWORD = auto()
    INVALID_IDENTITY_TOKEN = auto()
    PROVIDER_NOT_CONFIGURED = auto()

    RUN_FULL = auto()
    RUN_CANCELLED = auto()
    RUN_PAST = auto()
    RUN_STARTED = auto()
    REMOVED_FROM_RUN = auto()
    ORGANISER_CANNOT_LEAVE = auto()
    START_IN_PAST = auto()
    NONEXISTENT_LOCAL_TIME = auto()
    CAPACITY_BELOW_PARTICIPANT_COUNT = auto()
    CONFIRMATION_REQUIRED = auto()

    NOT_GROUP_ADMIN = auto()
    MEMBERSHIP_BANNED = auto()
    MEMBERSHIP_COOLDOWN = auto()
    LAST_ADMIN = auto()
    NOT_GROUP_MEMBER = auto()

    NO_PATH_DATA = auto()
    NO_PATH_FOUND = auto()
    LEG_TOO_LONG = auto()
    ROUTE_LOCKED = auto()
    LIBRARY_QUOTA_EXCEEDED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    INVALID_MEDIA = auto()

    INVALID_FRAME = auto()
    RECIPIENT_UNAVAILABLE = auto()

    NOT_ORGANISATION_MANAGER = auto()
    LAST_MANAGER = auto()
    KIND_NOT_IN_PLAN = auto()
    NOT_FOLLOWER = auto()
    SUBSCRIPTION_REQUIRED = auto()
    VERIFICATION_NOT_ALLOWED = auto()
    INVALID_PROMOTION_END = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_ALREADY_USED = auto()
    ALREADY_DECIDED = auto()
