from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from esquina.core.schemas import NORMALIZE_TEXT, Schema
from esquina.moderation.models import ReportReason


class ReportFields(Schema):
    id: UUID
    reason: ReportReason
    details: Annotated[str, StringConstraints(max_length=1000), NORMALIZE_TEXT] = ""


class ReportCreate(ReportFields):
    user_id: UUID
    """The user who is being reported."""
