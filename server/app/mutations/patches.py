"""Last-write-wins per field."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, Generic, TypeVar, cast

from pydantic import BaseModel, GetCoreSchemaHandler
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, to_jsonable_python

from app.models import Patchable
from app.schemas import ApiModel, Instant, RequestModel

ValueT = TypeVar("ValueT")


class FieldEdit(RequestModel, Generic[ValueT]):
    value: ValueT
    edited_at: Instant

    @classmethod
    def model_parametrized_name(cls, params: tuple[type[Any], ...]) -> str:
        return "FieldEdit"

    @classmethod
    def __get_pydantic_core_schema__(
        cls, source: type[BaseModel], handler: GetCoreSchemaHandler, /
    ) -> CoreSchema:
        # Without a ref, OpenAPI inlines the schema instead of naming each parametrization.
        schema = dict(handler.resolve_ref_schema(handler(source)))
        schema.pop("ref", None)
        return cast(CoreSchema, schema)


class Patch(RequestModel):
    """A PATCH body. Every field has the type `FieldEdit[...] | None`."""


class PatchableSchema(ApiModel):
    """A record whose fields carry the time of their last edit."""

    field_edited_at: dict[str, str] | None


def select_newer_edits(record: Patchable, patch: Patch) -> dict[str, FieldEdit[Any]]:
    """Return the edits of `patch` that are not older than the stored values, by attribute."""
    stored_times = record.field_edited_at or {}
    edits = {}
    for name, edit in patch:
        if edit is None:
            continue
        stored_time = stored_times.get(to_camel(name))
        if stored_time is None or edit.edited_at >= datetime.fromisoformat(stored_time):
            edits[name] = edit
    return edits


def apply_edits(record: Patchable, edits: Mapping[str, FieldEdit[Any]], *, now: datetime) -> None:
    stored_times = dict(record.field_edited_at or {})
    for name, edit in edits.items():
        is_json = isinstance(edit.value, BaseModel | list)
        setattr(record, name, to_jsonable_python(edit.value) if is_json else edit.value)
        # A timestamp from a clock that is ahead would block every later edit.
        stored_times[to_camel(name)] = min(edit.edited_at, now).isoformat()
    record.field_edited_at = stored_times


def apply_patch(record: Patchable, patch: Patch, *, now: datetime) -> None:
    apply_edits(record, select_newer_edits(record, patch), now=now)
