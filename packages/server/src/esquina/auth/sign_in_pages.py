"""The pages that the app opens in the browser: enter an address, then the code mailed to it.

Every form keeps the authorization request in its query string, so the browser needs no cookie.
"""

from typing import Annotated

import structlog
from authlib.oauth2 import OAuth2Error
from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel
from redis import RedisError

from esquina.auth.service import authorize_user, validate_authorization_request
from esquina.auth.sign_in_codes import consume_sign_in_code, normalize_email, send_sign_in_code
from esquina.core.database import DATABASE_UNAVAILABLE_ERRORS
from esquina.core.errors import SERVICE_UNAVAILABLE, ApiError
from esquina.core.i18n import Locale, parse_locale
from esquina.core.runtime import CurrentRuntime
from esquina.core.templates import render_page
from esquina.users.service import get_or_create_user

logger = structlog.get_logger()

_EMAIL_TEMPLATE = "sign_in/email.html"
_CODE_TEMPLATE = "sign_in/code.html"
_EXPECTED_ERRORS = (ApiError, OAuth2Error, RedisError, *DATABASE_UNAVAILABLE_ERRORS)


class SignInForm(BaseModel):
    """What was typed. A page that refuses it shows it again."""

    email: str = ""
    code: str = ""
    is_resend: bool = False


PostedForm = Annotated[SignInForm, Form()]

router = APIRouter(prefix="/oauth", include_in_schema=False)


@router.get("/authorize")
def show_email_form(request: Request, runtime: CurrentRuntime) -> Response:
    return edit_email(request, runtime, SignInForm())


@router.post("/authorize")
def edit_email(request: Request, runtime: CurrentRuntime, form: PostedForm) -> Response:
    try:
        with runtime.begin_transaction() as session:
            validate_authorization_request(session, runtime.settings, request.query_params)
    except _EXPECTED_ERRORS as error:
        return _render_failure(request, _EMAIL_TEMPLATE, form, error)
    return _render_form(request, _EMAIL_TEMPLATE, form)


@router.post("/send-code")
def send_code(request: Request, runtime: CurrentRuntime, form: PostedForm) -> Response:
    try:
        with runtime.begin_transaction() as session:
            validate_authorization_request(session, runtime.settings, request.query_params)
        send_sign_in_code(
            runtime,
            email=normalize_email(form.email),
            code_challenge=request.query_params["code_challenge"],
            locale=get_sign_in_locale(request),
            ip_address=request.client.host if request.client else "",
        )
    except _EXPECTED_ERRORS as error:
        template_name = _CODE_TEMPLATE if form.is_resend else _EMAIL_TEMPLATE
        return _render_failure(request, template_name, form, error)
    return _render_form(request, _CODE_TEMPLATE, form)


@router.post("/verify-code")
def verify_code(request: Request, runtime: CurrentRuntime, form: PostedForm) -> Response:
    settings, parameters = runtime.settings, request.query_params
    locale = get_sign_in_locale(request)
    try:
        with runtime.begin_transaction() as session:
            validate_authorization_request(session, settings, parameters)
            email = normalize_email(form.email)
            error_type = consume_sign_in_code(
                session,
                settings,
                email=email,
                code_challenge=parameters["code_challenge"],
                typed_code=form.code,
            )
            if error_type:
                return _render_form(request, _CODE_TEMPLATE, form, ApiError(error_type, "code"))
            user = get_or_create_user(session, email, locale)
            if user.suspended_at:
                return render_page(request, "sign_in/suspended.html", locale, 403)
            return RedirectResponse(authorize_user(session, settings, parameters, user), 303)
    except _EXPECTED_ERRORS as error:
        return _render_failure(request, _CODE_TEMPLATE, form, error)


def get_sign_in_locale(request: Request) -> Locale:
    ui_locales = request.query_params.get("ui_locales")
    return parse_locale(ui_locales or request.headers.get("accept-language"))


def _render_failure(
    request: Request, template_name: str, form: SignInForm, error: Exception
) -> Response:
    if isinstance(error, ApiError):
        return _render_form(request, template_name, form, error)
    logger.warning("sign_in_failed", error_class=type(error).__name__)
    if isinstance(error, OAuth2Error):
        locale = get_sign_in_locale(request)
        return render_page(request, "sign_in/invalid_request.html", locale, 400)
    return _render_form(request, template_name, form, ApiError(SERVICE_UNAVAILABLE))


def _render_form(
    request: Request, template_name: str, form: SignInForm, error: ApiError | None = None
) -> Response:
    locale = get_sign_in_locale(request)
    return render_page(
        request,
        template_name,
        locale,
        error.error_type.status if error else 200,
        authorization_query=request.url.query,
        form=form,
        error=error.build_body(locale) if error else None,
    )
