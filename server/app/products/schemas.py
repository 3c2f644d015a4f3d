from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.mutations.patches import PatchableSchema
from app.readings.schemas import MAX_MEASURED_MAGNITUDE, Quantity, Unit
from app.schemas import ApiModel, Number, RequestModel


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
