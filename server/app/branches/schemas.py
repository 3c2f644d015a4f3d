from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from app.limits import MAX_RETENTION_YEARS, MIN_RETENTION_YEARS
from app.mutations.patches import FieldEdit, Patch
from app.schemas import ApiModel, Email, Name, RequestModel

# "Factory" and "localtime" are zoneinfo files that the phone's Intl does not accept.
TIME_ZONE_NAMES = {name.lower(): name for name in available_timezones() - {"Factory", "localtime"}}
# Without fixed offsets such as EST and Etc/GMT+5, which ignore daylight saving time.
SELECTABLE_TIME_ZONES = sorted(
    name
    for name in TIME_ZONE_NAMES.values()
    if name == "UTC" or ("/" in name and not name.startswith("Etc/"))
)


def normalize_time_zone(text: str) -> str:
    name = TIME_ZONE_NAMES.get(text.replace(" ", "_").lower())
    if name is None:
        raise ValueError("Expected an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[Name, AfterValidator(normalize_time_zone)]
RetentionYears = Annotated[int, Field(strict=True, ge=MIN_RETENTION_YEARS, le=MAX_RETENTION_YEARS)]


class Branch(ApiModel):
    id: UUID
    name: str
    time_zone: str
    retention_years: int
    created_at: datetime


class BranchCreate(RequestModel):
    name: Name
    time_zone: TimeZoneName
    coordinator_email: Email
    coordinator_name: Name


class BranchPatch(Patch):
    """Sent only online, so the edit that arrives last wins."""

    name: FieldEdit[Name] | None = None
    time_zone: FieldEdit[TimeZoneName] | None = None
    retention_years: FieldEdit[RetentionYears] | None = None


class SetupRecordCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
