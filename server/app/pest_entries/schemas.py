from datetime import datetime
from uuid import UUID

from app.schemas import ApiModel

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
