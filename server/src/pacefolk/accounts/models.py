from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    RESET_PASSWORD = auto()
    CONFIRM_EMAIL = auto()


class Account(IdentityMixin, Base):
    """Credentials. The public profile is a User with the same id, created by onboarding."""

    __tablename__ = "accounts"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lowercase"),)

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_confirmed_at: Mapped[datetime | None]
    is_moderator: Mapped[bool] = mapped_column(default=False)


class AccountSession(IdentityMixin, Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "account_sessions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The number of credential attempts for one key in the current window."""

    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AccountIdentity(Base):
    """A Google or Apple identity that signs in to an account."""

    __tablename__ = "account_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )


class UsedIdentityToken(Base):
    """An ID token that has signed someone in, kept until it expires to refuse a replay."""

    __tablename__ = "used_identity_tokens"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class VerificationCode(Base):
    """The account's current code for one purpose. email is the address that it was sent to."""

    __tablename__ = "verification_codes"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
