from typing import Annotated
from uuid import UUID

from pydantic import Field

from sightline.models import TargetType
from sightline.schemas import Schema, Text


class ModerationTarget(Schema):
    target_type: TargetType
    target_id: UUID


class FlagCreate(ModerationTarget):
    reason: Annotated[Text, Field(min_length=1, max_length=500)]
    """Read by the moderator; a keyword such as `abusive`, or a sentence."""
