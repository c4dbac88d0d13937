from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin

SECRET_PLACEHOLDER = "{secret}"


class OutgoingMail(IdentityMixin, Base):
    """A mail that waits for the worker, which deletes the row once it is sent or has expired."""

    __tablename__ = "outgoing_mails"
    __table_args__ = (Index(None, "expires_at"),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Replaces SECRET_PLACEHOLDER in subject and body when the mail is sent.
    encrypted_secret: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
