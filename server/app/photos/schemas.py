from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_CAPTION_LENGTH
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.mutations.schemas import MutationReceipt
from app.schemas import Instant, RequestModel

Caption = Annotated[str, Field(max_length=MAX_CAPTION_LENGTH)]


class Photo(PatchableSchema):
    id: UUID
    work_order_id: UUID
    storage_key: str
    caption: str
    taken_at: datetime
    width: int
    height: int
    is_inherited: bool
    created_by: UUID


class PhotoCreate(RequestModel):
    id: UUID
    work_order_id: UUID
    caption: Caption = ""
    taken_at: Instant


class StoredPhoto(RequestModel):
    """An upload whose files are in media storage."""

    id: UUID
    caption: Caption
    taken_at: Instant
    storage_key: str
    width: int
    height: int


class PhotoReceipt(MutationReceipt):
    storage_key: str


class PhotoPatch(Patch):
    caption: FieldEdit[Caption] | None = None
