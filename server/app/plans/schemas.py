from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.mutations.patches import PatchableSchema
from app.schemas import Number, RequestModel

Coordinate = Annotated[Number, Field(ge=0, le=1)]


class Vertex(RequestModel):
    x: Coordinate
    y: Coordinate


class Plan(PatchableSchema):
    id: UUID
    work_order_id: UUID
    width_m: float
    height_m: float
    outline: list[Vertex]
    background_photo_id: UUID | None
