from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_OUTLINE_VERTEX_COUNT, MAX_PLAN_SIDE_M, MIN_PLAN_SIDE_M
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.schemas import Number, RequestModel

Coordinate = Annotated[Number, Field(ge=0, le=1)]
SideLength = Annotated[Number, Field(ge=MIN_PLAN_SIDE_M, le=MAX_PLAN_SIDE_M)]


class Vertex(RequestModel):
    x: Coordinate
    y: Coordinate


Outline = Annotated[list[Vertex], Field(max_length=MAX_OUTLINE_VERTEX_COUNT)]


class Plan(PatchableSchema):
    id: UUID
    work_order_id: UUID
    width_m: float
    height_m: float
    outline: list[Vertex]
    background_photo_id: UUID | None


class PlanPatch(Patch):
    width_m: FieldEdit[SideLength] | None = None
    height_m: FieldEdit[SideLength] | None = None
    outline: FieldEdit[Outline] | None = None
    background_photo_id: FieldEdit[UUID | None] | None = None
