"""Base classes and field types that every domain's schemas use."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel

from app import limits

ItemT = TypeVar("ItemT")

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode an unpaired surrogate. The other control
# characters take 6 bytes each in JSON, which would let a snapshot outgrow the phone's storage.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\ud800-\udfff]")
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def remove_unstorable_characters(value: object) -> object:
    if not isinstance(value, str):
        return value
    # Word processors copy a manual line break as a vertical tab.
    return UNSTORABLE_CHARACTERS.sub("", value).replace("\v", "\n")


class ApiModel(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. Text is cleaned and trimmed; unknown fields and NaN are refused."""

    model_config = ConfigDict(
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
        from_attributes=False,
        json_schema_serialization_defaults_required=False,
    )

    _clean_text = field_validator("*", mode="before")(remove_unstorable_characters)


Instant = Annotated[AwareDatetime, Field(ge=MIN_INSTANT, le=MAX_INSTANT)]
CalendarDate = Annotated[date, Field(ge=MIN_INSTANT.date(), le=MAX_INSTANT.date())]
Number = Annotated[float, Field(strict=True)]
Name = Annotated[str, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
OptionalName = Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH)]
Notes = Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH)]
Email = Annotated[
    EmailStr, BeforeValidator(remove_unstorable_characters), AfterValidator(str.lower)
]


class ErrorBody(ApiModel):
    code: str
    message: str
    details: dict[str, Any] = Field(default_factory=dict)
    mutation_id: str | None = Field(default=None, description="The request's Idempotency-Key.")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
