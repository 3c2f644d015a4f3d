from datetime import datetime
from uuid import UUID

from app.products.schemas import ProductDetails
from app.schemas import ApiModel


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
