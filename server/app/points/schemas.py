from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_POINT_LABEL_LENGTH
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.plans.schemas import Coordinate
from app.schemas import RequestModel

MAX_POINT_ORDER = 1_000_000

PointLabel = Annotated[str, Field(max_length=MAX_POINT_LABEL_LENGTH)]
PointOrder = Annotated[int, Field(strict=True, ge=1, le=MAX_POINT_ORDER)]


class MeasurementPoint(PatchableSchema):
    id: UUID
    plan_id: UUID | None
    series_point_id: UUID
    label: str
    x: float | None
    y: float | None
    order: int
    created_by: UUID


class PointCreate(RequestModel):
    id: UUID
    label: PointLabel = ""
    x: Coordinate | None = None
    y: Coordinate | None = None
    order: PointOrder | None = Field(
        default=None, description="If absent or in use, the point gets the highest number plus 1."
    )


class PointPatch(Patch):
    label: FieldEdit[PointLabel] | None = None
    x: FieldEdit[Coordinate | None] | None = None
    y: FieldEdit[Coordinate | None] | None = None
