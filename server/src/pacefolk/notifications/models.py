from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin


class NotificationKind(StrEnum):
    RUN_CANCELLED = auto()
    RUN_CHANGED = auto()
    RUN_REMINDER = auto()
    RUN_JOINED = auto()
    RUN_COMMENT = auto()
    WAITLIST_PROMOTED = auto()
    REMOVED_FROM_RUN = auto()
    ORGANISER_ASSIGNED = auto()
    ORGANISER_REPLACED = auto()
    GROUP_RUN_PLANNED = auto()
    MEMBERSHIP_REQUESTED = auto()
    MEMBERSHIP_APPROVED = auto()
    MEMBERSHIP_REJECTED = auto()
    REMOVED_FROM_GROUP = auto()
    ADMIN_GRANTED = auto()
    GROUP_DELETED = auto()
    NEW_FOLLOWER = auto()
    # Only a preference: message_push.py pushes a message without storing a Notification.
    MESSAGE_RECEIVED = auto()
    MANAGER_ADDED = auto()
    VERIFICATION_APPROVED = auto()
    VERIFICATION_REJECTED = auto()
    CONTENT_REMOVED = auto()


class Notification(IdentityMixin, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index("ix_notifications_unread", "recipient_id", postgresql_where="read_at IS NULL"),
        Index("ix_notifications_push_pending", "created_at", postgresql_where="is_push_pending"),
        Index(None, "created_at"),
        Index(
            "uq_notifications_reminder",
            "run_id",
            "recipient_id",
            "run_starts_at",
            unique=True,
            postgresql_where=text("kind = 'run_reminder'"),
        ),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # Set only for the kinds whose text names the actor.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    run_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("runs.id", ondelete="SET NULL"), index=True
    )
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="SET NULL"), index=True
    )
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="SET NULL"), index=True
    )
    # Copies from the time of creation: a removal notice must not reveal later edits of its subject.
    subject_name: Mapped[str] = mapped_column(default="")
    run_starts_at: Mapped[datetime | None]
    run_time_zone: Mapped[str | None]
    detail: Mapped[str | None]

    read_at: Mapped[datetime | None]
    is_push_pending: Mapped[bool] = mapped_column(default=False)


class NotificationOptOut(Base):
    """A kind that a user has turned off."""

    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class PushDevice(Base):
    """The push token of a signed-in device. Revoking the session unregisters the device."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("account_sessions.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class PendingMessagePush(Base):
    """A private message that waits for the worker, which deletes the row once it is pushed."""

    __tablename__ = "pending_message_pushes"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
