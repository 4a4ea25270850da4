from functools import partial

from esquina.core.i18n import Locale
from esquina.core.mail_rendering import render_mail

render_test_mail = partial(
    render_mail, recipient="ana@example.org", locale=Locale.EN, subject="Hello", paragraphs=[]
)


def test_html_body_escapes_markup():
    assert "&lt;b&gt;Ana" in render_test_mail(paragraphs=["<b>Ana"]).html_body


def test_text_body_is_not_escaped():
    assert "D'Andre & <Ana>" in render_test_mail(paragraphs=["D'Andre & <Ana>"]).text_body


def test_subject_is_one_line():
    assert render_test_mail(subject="Hello\r\nBcc: x").subject == "Hello Bcc: x"
