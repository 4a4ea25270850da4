"""Text in both languages. A `LocalizedText` cannot be declared with one of them missing."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from babel.dates import format_date


class Locale(StrEnum):
    EN = "en"
    ES = "es"


_DATE_PATTERNS = {Locale.EN: "EEE, MMM d", Locale.ES: "EEEE d 'de' MMMM"}


@dataclass(frozen=True)
class LocalizedText:
    en: str
    es: str

    def render(self, locale: Locale, **values: object) -> str:
        """Fill the `{placeholders}` from `values`. A date is written with its weekday."""
        template = self.es if locale is Locale.ES else self.en
        return template.format_map(
            {name: _format_value(value, locale) for name, value in values.items()}
        )


def parse_locale(language_tags: str | None) -> Locale:
    """Return the locale for an `Accept-Language` or `ui_locales` value, by its first tag."""
    return Locale.ES if (language_tags or "").strip().lower().startswith("es") else Locale.EN


def _format_value(value: object, locale: Locale) -> object:
    if isinstance(value, date):
        return format_date(value, _DATE_PATTERNS[locale], locale=f"{locale}_US")
    return value
