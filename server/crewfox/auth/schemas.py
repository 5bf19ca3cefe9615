from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewfox.schemas import EmailAddress, Schema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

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
