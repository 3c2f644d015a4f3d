from uuid import UUID

from app.mutations.patches import PatchableSchema


class MeasurementPoint(PatchableSchema):
    id: UUID
    plan_id: UUID | None
    series_point_id: UUID
    label: str
    x: float | None
    y: float | None
    order: int
    created_by: UUID
