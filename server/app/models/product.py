from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import BranchRecord, OrderRecord, Patchable


class Product(BranchRecord, Patchable):
    __tablename__ = "products"

    name: Mapped[str]
    registration_number: Mapped[str]
    active_ingredient: Mapped[str]
    active_ingredient_pct: Mapped[float]
    default_unit: Mapped[str]
    default_method: Mapped[str]
    # {gas, clearanceLimit, unit}; null for a product that is not a fumigant.
    fumigant: Mapped[dict[str, Any] | None]
    is_archived: Mapped[bool] = mapped_column(default=False)


class ProductApplication(OrderRecord):
    __tablename__ = "product_applications"

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    # A copy of the product's details: the product can be edited later.
    product: Mapped[dict[str, Any]]
    amount: Mapped[float]
    unit: Mapped[str]
    lot: Mapped[str]
    method: Mapped[str]
    treated_site: Mapped[str]
    target_pest: Mapped[str]
    applied_at: Mapped[datetime] = mapped_column(index=True)
    # Null once the applicator is erased and the retention period has ended.
    applicator_name: Mapped[str | None]
    applicator_license_number: Mapped[str | None]
