from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Patchable


class Plan(Base, Patchable):
    __tablename__ = "plans"

    # The work order's id, so that two offline phones cannot create two plans.
    id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), primary_key=True)
    width_m: Mapped[float]
    height_m: Mapped[float]
    outline: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    background_photo_id: Mapped[UUID | None]

    @property
    def work_order_id(self) -> UUID:
        return self.id
