from typing import Self
from unicodedata import normalize

from pydantic import Field, field_validator, model_validator

from app.limits import MAX_PASSWORD_LENGTH
from app.schemas import ApiModel, Email, RequestModel
from app.users.schemas import User

MAX_TYPED_CODE_LENGTH = 32


class CodeRequest(RequestModel):
    email: Email


class CodeReceipt(ApiModel):
    expires_in_minutes: int


class SignInRequest(RequestModel):
    email: Email
    code: str | None = Field(default=None, max_length=MAX_TYPED_CODE_LENGTH)
    password: str | None = Field(default=None, max_length=MAX_PASSWORD_LENGTH)

    @field_validator("code")
    @classmethod
    def normalize_code(cls, code: str | None) -> str | None:
        return None if code is None else "".join(normalize("NFKC", code).replace("-", " ").split())

    @model_validator(mode="after")
    def check_one_method(self) -> Self:
        if (self.code is None) == (self.password is None):
            raise ValueError("Expected exactly one of code and password")
        return self


class SignInResponse(ApiModel):
    token: str
    user: User
