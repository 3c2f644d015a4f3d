from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select

from app.context import RequestContext
from app.errors import IdConflictError
from app.limits import MAX_PHOTO_COUNT
from app.models import Photo, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.patches import apply_patch
from app.mutations.records import check_record_count, delete_own_record, get_record, is_new_record
from app.photos.schemas import PhotoPatch, StoredPhoto


class CreatePhoto(FieldMutation):
    """Built only by POST /photos. /sync/push refuses it: a client must not choose a storage key."""

    type: Literal["photo.create"] = "photo.create"
    payload: StoredPhoto

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        if not is_new_record(work_order, work_order.photos, self.payload.id):
            return
        if await context.session.scalar(select(exists().where(Photo.id == self.payload.id))):
            raise IdConflictError(self.payload.id)
        own_photos = [photo for photo in work_order.photos if not photo.is_inherited]
        check_record_count(own_photos, max_count=MAX_PHOTO_COUNT, code="too_many_photos")
        work_order.photos.append(Photo(created_by=context.caller.user_id, **dict(self.payload)))


class UpdatePhoto(FieldMutation):
    type: Literal["photo.update"] = "photo.update"
    record_id: UUID
    payload: PhotoPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        photo = get_record(work_order, work_order.photos, self.record_id)
        apply_patch(photo, self.payload, now=context.now)


class DeletePhoto(FieldMutation):
    type: Literal["photo.delete"] = "photo.delete"
    record_id: UUID

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        delete_own_record(context.caller, work_order, work_order.photos, self.record_id)
        if work_order.plan and work_order.plan.background_photo_id == self.record_id:
            work_order.plan.background_photo_id = None


PhotoMutation = UpdatePhoto | DeletePhoto
