from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from app.schemas import ApiModel, Email, Name, RequestModel

# "Factory" and "localtime" are zoneinfo files that the phone's Intl does not accept.
TIME_ZONE_NAMES = {name.lower(): name for name in available_timezones() - {"Factory", "localtime"}}


def normalize_time_zone(text: str) -> str:
    name = TIME_ZONE_NAMES.get(text.replace(" ", "_").lower())
    if name is None:
        raise ValueError("Expected an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[Name, AfterValidator(normalize_time_zone)]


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
