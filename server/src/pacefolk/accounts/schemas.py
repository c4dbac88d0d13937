from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from pacefolk.accounts.models import IdentityProvider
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


class CodeRequestInput(ApiModel):
    email: Email
    purpose: Literal["sign_in", "reset_password"]


class CodeInput(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$", max_length=6), NORMALIZED_TEXT]


class CodeSignInInput(CodeInput):
    password: Password | None = None


class PasswordResetInput(CodeInput):
    new_password: NewPassword


class ProviderSignInInput(ApiModel):
    provider: IdentityProvider
    id_token: Annotated[str, Field(min_length=1, max_length=8192)]
    nonce: Annotated[str, Field(min_length=16, max_length=256)]
    password: Password | None = None


class EmailCodeRequestInput(ApiModel):
    email: Email
    password: Password | None = None


class PasswordChangeInput(ApiModel):
    current_password: Password | None = None
    new_password: NewPassword


class OwnAccount(ApiModel):
    email: str
    is_email_confirmed: bool
    has_password: bool
    providers: list[IdentityProvider]
    is_moderator: bool


class DiscoverabilityInput(ApiModel):
    is_discoverable: bool
