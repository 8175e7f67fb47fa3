"""The declarative base and the column shapes that several tables share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

RandomId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Record(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda enum: [member.value for member in enum]),
    }


def build_foreign_key(table_name: str) -> ForeignKey:
    """Return a foreign key to `table_name.id` whose row is deleted with the referenced row."""
    return ForeignKey(f"{table_name}.id", ondelete="CASCADE")
