from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select

from app.context import RequestContext
from app.errors import InvalidFieldError
from app.models import Photo, Plan, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.patches import apply_patch
from app.mutations.records import is_deleted
from app.plans.schemas import PlanPatch

DEFAULT_WIDTH_M = 20
DEFAULT_HEIGHT_M = 15


class UpdatePlan(FieldMutation):
    """The first patch creates the plan."""

    type: Literal["plan.update"] = "plan.update"
    payload: PlanPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        background_edit = self.payload.background_photo_id
        if background_edit and background_edit.value:
            await check_background_photo(context, work_order, background_edit.value)

        plan = work_order.plan or Plan(
            id=work_order.id, width_m=DEFAULT_WIDTH_M, height_m=DEFAULT_HEIGHT_M, outline=[]
        )
        apply_patch(plan, self.payload, now=context.now)
        if plan.background_photo_id and is_deleted(work_order, plan.background_photo_id):
            plan.background_photo_id = None
        work_order.plan = plan


async def check_background_photo(
    context: RequestContext, work_order: WorkOrder, photo_id: UUID
) -> None:
    """An unknown `photo_id` is valid: a phone uploads its photos after it pushes its mutations."""
    is_of_other_order = exists().where(Photo.id == photo_id, Photo.work_order_id != work_order.id)
    if await context.session.scalar(select(is_of_other_order)):
        raise InvalidFieldError(
            f"{work_order.code} has no photo with id={photo_id}",
            field="backgroundPhotoId",
            code="unknown_reference",
        )
