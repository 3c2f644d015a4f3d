from datetime import date
from enum import StrEnum
from uuid import UUID

from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.schemas import CalendarDate, Name, RequestModel


class LicenseStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"


class License(PatchableSchema):
    id: UUID
    branch_id: UUID
    holder_id: UUID
    type: str
    number: str
    expires_at: date
    status: LicenseStatus


class LicenseCreate(RequestModel):
    id: UUID
    holder_id: UUID
    type: Name
    number: Name
    expires_at: CalendarDate


class LicensePatch(Patch):
    """The holder cannot change: work orders name a license together with its holder."""

    type: FieldEdit[Name] | None = None
    number: FieldEdit[Name] | None = None
    expires_at: FieldEdit[CalendarDate] | None = None
