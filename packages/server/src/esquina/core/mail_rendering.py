"""Builds the plain-text and HTML bodies of every mail from one layout."""

from collections.abc import Sequence

from esquina.core.i18n import Locale
from esquina.core.mail import Mail
from esquina.core.templates import create_template_environment

_templates = create_template_environment()


def render_mail(
    *,
    recipient: str,
    locale: Locale,
    subject: str,
    paragraphs: Sequence[str],
    heading: str | None = None,
    code: str | None = None,
    footer: str | None = None,
) -> Mail:
    """Every argument is plain text in `locale`. `heading` defaults to `subject`."""
    context = {
        "locale": locale,
        "heading": heading or subject,
        "paragraphs": paragraphs,
        "code": code,
        "footer": footer,
    }
    return Mail(
        recipient=recipient,
        subject=" ".join(subject.split()),
        text_body=_templates.get_template("mail/layout.txt").render(context),
        html_body=_templates.get_template("mail/layout.html").render(context),
    )
