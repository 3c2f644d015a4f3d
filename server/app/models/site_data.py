from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Patchable


class SiteData(Base, Patchable):
    """Created together with its work order."""

    __tablename__ = "site_data"

    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), primary_key=True)
    area_m2: Mapped[float | None]
    volume_m3: Mapped[float | None]
    temperature_c: Mapped[float | None]
    humidity_pct: Mapped[float | None]
    access_notes: Mapped[str] = mapped_column(default="")
    site_contact_role: Mapped[str] = mapped_column(default="")
