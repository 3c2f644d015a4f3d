from typing import Any

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import BranchRecord, Patchable


class TreatmentType(BranchRecord, Patchable):
    __tablename__ = "treatment_types"

    name: Mapped[str]
    requires_plan: Mapped[bool]
    requires_product: Mapped[bool] = mapped_column(default=False)
    device_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    exposure_target: Mapped[dict[str, Any] | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
