from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from app.schemas import CalendarDate, RequestModel


class ExportType(StrEnum):
    ORDERS = "orders"
    PRODUCT_APPLICATIONS = "product-applications"
    READINGS = "readings"
    PEST_FINDINGS = "pest-findings"


class ExportQuery(RequestModel):
    """An inclusive range of dates in the branch's time zone."""

    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.from_date > self.to_date:
            raise ValueError(f"from={self.from_date} is after to={self.to_date}")
        return self
