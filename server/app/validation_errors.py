from collections.abc import Mapping, Sequence
from typing import Any

from app.errors import InvalidInputError
from app.schemas import remove_unstorable_characters

MAX_REPORTED_FIELD_COUNT = 20
MAX_REPORTED_TEXT_LENGTH = 200
REQUEST_PARTS = {"body", "query", "path", "header", "payload"}


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Convert Pydantic errors, omitting the input: it can be a password, or NaN."""
    fields = []
    for error in errors[:MAX_REPORTED_FIELD_COUNT]:
        path = ".".join(str(part) for part in error["loc"] if part not in REQUEST_PARTS)
        fields.append(
            {
                "field": remove_unstorable_characters(path[:MAX_REPORTED_TEXT_LENGTH]),
                "code": error["type"],
                "message": remove_unstorable_characters(error["msg"][:MAX_REPORTED_TEXT_LENGTH]),
            }
        )
    summary = "; ".join(f"{field['field'] or 'body'}: {field['message']}" for field in fields)
    return InvalidInputError(f"Invalid input. {summary}", details={"fields": fields})
