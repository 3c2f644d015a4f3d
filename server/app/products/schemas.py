from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.branches.schemas import SetupRecordCreate
from app.limits import MAX_MEASURED_MAGNITUDE
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.readings.schemas import Quantity, Unit
from app.schemas import ApiModel, Name, Number, OptionalName, RequestModel

Percentage = Annotated[Number, Field(ge=0, le=100)]


class Fumigant(RequestModel):
    """The gas that a product releases, and the clearance limit from its label."""

    gas: Quantity
    clearance_limit: Annotated[Number, Field(ge=0, le=MAX_MEASURED_MAGNITUDE)]
    unit: Unit


class ProductDetails(ApiModel):
    name: str
    registration_number: str
    active_ingredient: str
    active_ingredient_pct: float
    fumigant: Fumigant | None


class Product(ProductDetails, PatchableSchema):
    id: UUID
    default_unit: str
    default_method: str
    is_archived: bool


class ProductCreate(SetupRecordCreate):
    registration_number: OptionalName
    active_ingredient: Name
    active_ingredient_pct: Percentage
    default_unit: Unit
    default_method: OptionalName = ""
    fumigant: Fumigant | None = None


class ProductPatch(Patch):
    name: FieldEdit[Name] | None = None
    registration_number: FieldEdit[OptionalName] | None = None
    active_ingredient: FieldEdit[Name] | None = None
    active_ingredient_pct: FieldEdit[Percentage] | None = None
    default_unit: FieldEdit[Unit] | None = None
    default_method: FieldEdit[OptionalName] | None = None
    fumigant: FieldEdit[Fumigant | None] | None = None
    is_archived: FieldEdit[bool] | None = None
