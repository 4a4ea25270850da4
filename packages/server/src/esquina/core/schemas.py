"""The base class of API schemas, and the field types that several domains use."""

import re
import unicodedata
from datetime import time
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        validate_by_name=True,
    )


def _normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", _CONTROL_CHARACTERS.sub("", value)).strip()


def _normalize_line(value: object) -> object:
    text = _normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def _validate_wall_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("expected HH:MM, without seconds or a UTC offset")
    return value


# Listed after `StringConstraints`, these run first, so lengths count normalized code points.
NORMALIZE_TEXT = BeforeValidator(_normalize_text)
NORMALIZE_LINE = BeforeValidator(_normalize_line)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PlaceLabel = Annotated[str, StringConstraints(min_length=1, max_length=200), NORMALIZE_LINE]
Money = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", when_used="json"),
    WithJsonSchema({"type": "string", "description": "US dollars, such as `1.46`."}),
]
WallTime = Annotated[
    time,
    AfterValidator(_validate_wall_time),
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema(
        {
            "type": "string",
            "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$",
            "description": "Los Angeles wall time, such as `07:30`.",
        }
    ),
]
