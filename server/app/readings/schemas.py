from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.limits import MAX_INSTRUMENT_LENGTH, MAX_MEASURED_MAGNITUDE, MAX_UNIT_LENGTH
from app.models import ReadingMode, ReadingSource, ReadingTrend
from app.schemas import ApiModel, Instant, Number, RequestModel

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


class ReadingCreate(RequestModel):
    id: UUID
    point_id: UUID
    device_id: UUID | None = None
    source: ReadingSource = ReadingSource.DEVICE
    instrument: Annotated[str, Field(max_length=MAX_INSTRUMENT_LENGTH)] = ""
    mode: ReadingMode
    quantity: Quantity
    unit: Unit
    value: MeasuredValue
    is_unstable: bool = False
    trend: ReadingTrend | None = None
    taken_at: Instant | None = None

    @model_validator(mode="after")
    def check_device_matches_source(self) -> Self:
        if (self.source == ReadingSource.MANUAL) != (self.device_id is None):
            raise ValueError("deviceId must be set for source=device and null for source=manual")
        return self
