import re
from urllib.parse import urljoin

import pytest

PAGE_PATHS = ["/privacy", "/terms", "/contact", "/delete-account"]


@pytest.mark.parametrize("path", PAGE_PATHS)
@pytest.mark.parametrize("language", ["en", "es"])
def test_page_is_served_to_visitors_in_the_requested_language(client, path, language):
    assert f'<html lang="{language}">' in client.get(path, params={"lang": language}).text


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_has_the_same_structure_in_both_languages(client, path):
    english_tags, spanish_tags = (
        re.findall(r"<(\w+)", client.get(path, params={"lang": language}).text)
        for language in ("en", "es")
    )

    assert english_tags == spanish_tags


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_has_no_broken_link(client, path):
    relative_urls = re.findall(r'(?:href|src)="([^":]+)"', client.get(path).text)

    assert {client.get(urljoin(path, url)).status_code for url in relative_urls} == {200}


def test_page_defaults_to_the_browsers_language(client):
    response = client.get("/terms", headers={"Accept-Language": "es-MX,es;q=0.9"})

    assert "Términos de uso" in response.text


def test_contact_page_links_to_the_operators_address(client):
    assert 'href="mailto:operator@example.org"' in client.get("/contact").text
