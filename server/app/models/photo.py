from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import OrderRecord, Patchable


class Photo(OrderRecord, Patchable):
    __tablename__ = "photos"
    # The /photos/{id} routes address a photo without its work order.
    __table_args__ = (UniqueConstraint("id"),)

    storage_key: Mapped[str] = mapped_column(index=True)
    caption: Mapped[str] = mapped_column(default="")
    taken_at: Mapped[datetime]
    width: Mapped[int]
    height: Mapped[int]
    # True for a plan background copied from an earlier visit. It is not this visit's photo.
    is_inherited: Mapped[bool] = mapped_column(default=False)
