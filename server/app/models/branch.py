from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base

FIRST_ORDER_NUMBER = 1001
DEFAULT_RETENTION_YEARS = 3


class Branch(Base):
    __tablename__ = "branches"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    next_order_number: Mapped[int] = mapped_column(default=FIRST_ORDER_NUMBER)
    retention_years: Mapped[int] = mapped_column(default=DEFAULT_RETENTION_YEARS)
    created_at: Mapped[datetime]
