from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewfox.schemas import EmailAddress, Schema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
CODE_LENGTH = 6


def normalize_code(code: str) -> str:
    """Return the digits of `code` in ASCII, without separators."""
    digits = "".join(str(int(character)) for character in code if character.isdecimal())
    if len(digits) != CODE_LENGTH:
        raise ValueError(f"expected {CODE_LENGTH} digits")
    return digits


SignInCode = Annotated[Text, Field(max_length=32), AfterValidator(normalize_code)]
NewPassword = Annotated[Text, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
SubmittedPassword = Annotated[Text, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class UserSchema(Schema):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None
    has_password: bool
    created_at: datetime


class AuthResult(Schema):
    token: str
    user: UserSchema


class PasswordSignIn(Schema):
    email: EmailAddress
    password: SubmittedPassword


class MagicLinkRequest(Schema):
    email: EmailAddress


class SignInVerification(Schema):
    """Either `token`, from the mailed link, or `email` with the mailed `code`."""

    token: Text | None = None
    email: EmailAddress | None = None
    code: SignInCode | None = None


class PasswordChange(Schema):
    current_password: SubmittedPassword | None = None
    new_password: NewPassword
