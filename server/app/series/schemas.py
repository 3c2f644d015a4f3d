from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models import RepeatInterval
from app.schemas import ApiModel, Instant, RequestModel


class FollowUpCreate(RequestModel):
    """`assigneeId` and `licenseId` default to those of the completed work order."""

    id: UUID
    scheduled_at: Instant
    assignee_id: UUID | None = None
    license_id: UUID | None = None

    @model_validator(mode="after")
    def check_assignee_has_license(self) -> Self:
        if self.assignee_id and not self.license_id:
            raise ValueError("assigneeId requires licenseId")
        return self


class PestFinding(ApiModel):
    """The highest level of one species at one point in one visit."""

    species: str
    level: int


class PreviousVisit(ApiModel):
    completed_at: datetime
    findings: dict[UUID, list[PestFinding]] = Field(
        description="By seriesPointId, highest level first. A point without entries is absent."
    )


class TrendVisit(ApiModel):
    id: UUID
    code: str
    assignee_id: UUID
    completed_at: datetime


class OpenVisit(ApiModel):
    id: UUID
    code: str
    scheduled_at: datetime
    repeat_interval: RepeatInterval | None


class SeriesPoint(ApiModel):
    """A point with the label and number that it had in its latest visit."""

    series_point_id: UUID
    label: str
    order: int


class TrendPoint(SeriesPoint):
    levels: list[int | None] = Field(
        description="The highest level per visit. Null if the visit has no pest entry there."
    )


class WorsenedPoint(SeriesPoint):
    """A point whose level in the latest visit is above its last recorded level before that."""

    species: str
    previous_level: int
    level: int


class SpeciesTotal(ApiModel):
    species: str
    point_counts: list[int] = Field(description="Per visit, the points with a level above 0.")
    total_count: int
    max_level: int


class Trend(ApiModel):
    visits: list[TrendVisit] = Field(description="The latest completed visits, oldest first.")
    points: list[TrendPoint]
    species_totals: list[SpeciesTotal] = Field(description="Highest totalCount first.")
    worsened_points: list[WorsenedPoint] = Field(description="Highest level first.")


class SiteHistory(Trend):
    open_visits: list[OpenVisit] = Field(description="Earliest first.")
