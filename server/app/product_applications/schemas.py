from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.limits import MAX_MEASURED_MAGNITUDE
from app.products.schemas import ProductDetails
from app.readings.schemas import Unit
from app.schemas import ApiModel, Instant, Number, OptionalName, RequestModel


class ProductApplication(ApiModel):
    id: UUID
    product_id: UUID
    product: ProductDetails
    amount: float
    unit: str
    lot: str
    method: str
    treated_site: str
    target_pest: str
    applied_at: datetime
    applicator_name: str | None
    applicator_license_number: str | None
    created_by: UUID


class ProductApplicationCreate(RequestModel):
    id: UUID
    product_id: UUID
    amount: Annotated[Number, Field(gt=0, le=MAX_MEASURED_MAGNITUDE)]
    unit: Unit
    lot: OptionalName = ""
    method: OptionalName = ""
    treated_site: OptionalName = ""
    target_pest: OptionalName = ""
    applied_at: Instant | None = None
