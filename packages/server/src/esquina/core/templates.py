"""Jinja rendering of the HTML pages. Each app has its own environment in `app.state.templates`."""

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from esquina.core.i18n import Locale, LocalizedText

_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'self'",
    "Referrer-Policy": "no-referrer",
}


def create_template_environment() -> Environment:
    return Environment(
        loader=PackageLoader("esquina"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )


def render_page(
    request: Request, template_name: str, locale: Locale, status: int = 200, **context: object
) -> HTMLResponse:
    """Templates write text as `localize_text(en=..., es=...)`, and start URLs with `root_url`.

    `root_url` is relative, so that pages also work behind a proxy that adds a path prefix.
    """

    def localize_text(en: str, es: str, **values: object) -> str:
        return LocalizedText(en, es).render(locale, **values)

    root_url = "../" * (request.url.path.count("/") - 1) or "./"
    template = request.app.state.templates.get_template(template_name)
    html = template.render(
        locale=locale,
        localize_text=localize_text,
        operator_email=request.app.state.runtime.settings.operator_email,
        root_url=root_url,
        **context,
    )
    return HTMLResponse(html, status, _PAGE_HEADERS)
