from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_PEST_LEVEL, MAX_PEST_NOTE_LENGTH, MAX_SPECIES_LENGTH
from app.schemas import ApiModel, Instant, RequestModel

# The species of the level 0 entry that marks a point as checked and clean.
NO_PESTS_SPECIES = "No pests"


class PestEntry(ApiModel):
    id: UUID
    point_id: UUID
    species: str
    level: int
    note: str
    created_at: datetime
    created_by: UUID


class PestEntryCreate(RequestModel):
    id: UUID
    point_id: UUID
    species: Annotated[str, Field(min_length=1, max_length=MAX_SPECIES_LENGTH)]
    level: Annotated[int, Field(strict=True, ge=0, le=MAX_PEST_LEVEL)]
    note: Annotated[str, Field(max_length=MAX_PEST_NOTE_LENGTH)] = ""
    created_at: Instant | None = None
