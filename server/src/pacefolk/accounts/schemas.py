from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, NORMALIZED_TEXT, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class SignUpInput(ApiModel):
    email: Email
    password: NewPassword


class SignInInput(ApiModel):
    email: Email
    password: Password


class SessionGrant(ApiModel):
    token: str
    user_id: UUID
    has_profile: bool
