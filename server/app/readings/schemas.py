from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_UNIT_LENGTH
from app.models import ReadingMode, ReadingSource, ReadingTrend
from app.schemas import ApiModel, Number

MAX_MEASURED_MAGNITUDE = 1e9

Quantity = Annotated[str, Field(min_length=1, max_length=MAX_UNIT_LENGTH)]
Unit = Annotated[str, Field(min_length=1, max_length=MAX_UNIT_LENGTH)]
MeasuredValue = Annotated[Number, Field(ge=-MAX_MEASURED_MAGNITUDE, le=MAX_MEASURED_MAGNITUDE)]


class Reading(ApiModel):
    id: UUID
    point_id: UUID
    device_id: UUID | None
    source: ReadingSource
    instrument: str
    mode: ReadingMode
    quantity: str
    unit: str
    value: float
    is_unstable: bool
    trend: ReadingTrend | None
    taken_at: datetime
    created_by: UUID
