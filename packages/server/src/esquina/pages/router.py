"""Each page is in the language of `?lang=`, or else of the browser."""

from fastapi import APIRouter, Request, Response

from esquina.core.i18n import parse_locale
from esquina.core.templates import render_page

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
def show_privacy_page(request: Request) -> Response:
    return _render_public_page(request, "privacy")


@router.get("/terms")
def show_terms_page(request: Request) -> Response:
    return _render_public_page(request, "terms")


@router.get("/contact")
def show_contact_page(request: Request) -> Response:
    return _render_public_page(request, "contact")


@router.get("/delete-account")
def show_delete_account_page(request: Request) -> Response:
    return _render_public_page(request, "delete_account")


def _render_public_page(request: Request, page_name: str) -> Response:
    language = request.query_params.get("lang") or request.headers.get("accept-language")
    locale = parse_locale(language)
    return render_page(request, f"pages/{locale}/{page_name}.html", locale)
