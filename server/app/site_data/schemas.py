from typing import Annotated
from uuid import UUID

from pydantic import Field

from app import limits
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.schemas import Notes, Number, OptionalName

Area = Annotated[Number, Field(ge=0, le=limits.MAX_AREA_M2)]
Volume = Annotated[Number, Field(ge=0, le=limits.MAX_VOLUME_M3)]
Temperature = Annotated[Number, Field(ge=limits.MIN_TEMPERATURE_C, le=limits.MAX_TEMPERATURE_C)]
Humidity = Annotated[Number, Field(ge=0, le=limits.MAX_HUMIDITY_PCT)]


class SiteData(PatchableSchema):
    work_order_id: UUID
    area_m2: float | None
    volume_m3: float | None
    temperature_c: float | None
    humidity_pct: float | None
    access_notes: str
    site_contact_role: str


class SiteDataPatch(Patch):
    area_m2: FieldEdit[Area | None] | None = None
    volume_m3: FieldEdit[Volume | None] | None = None
    temperature_c: FieldEdit[Temperature | None] | None = None
    humidity_pct: FieldEdit[Humidity | None] | None = None
    access_notes: FieldEdit[Notes] | None = None
    site_contact_role: FieldEdit[OptionalName] | None = None
