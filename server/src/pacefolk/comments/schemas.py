from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.client_ids import ClientId
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.users.schemas import UserReference


class CommentInput(ApiModel):
    client_id: ClientId
    text: Annotated[str, Field(min_length=1, max_length=1000), NORMALIZED_TEXT]


class RunComment(ApiModel):
    id: UUID
    client_id: str
    text: str
    created_at: datetime
    author: UserReference | None
    """None after the author's account is deleted."""
    is_by_organiser: bool
    can_delete: bool


class CommentPage(Page[RunComment]):
    total_count: int
