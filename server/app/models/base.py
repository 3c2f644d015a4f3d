from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        float: Double(),
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


class BranchRecord(Base):
    """A row that belongs directly to a branch."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True, sort_order=-1)


class OrderRecord(Base):
    """A field record. Its client-generated id is unique only within its work order."""

    __abstract__ = True

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Patchable:
    """Adds the timestamps for last-write-wins: camelCase field name to ISO 8601 instant."""

    field_edited_at: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
