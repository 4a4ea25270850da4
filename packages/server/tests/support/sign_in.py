"""Plays the app and its browser through one sign-in."""

import html
import re
import secrets
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

EMAIL = "jordan@example.org"
REDIRECT_URI = "org.esquina.auth:/callback"


def read_alert(response):
    """Return the error message that a page shows."""
    return html.unescape(re.search(r'role="alert">(.*?)<', response.text)[1])


def read_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


class SignInFlow:
    def __init__(self, client, **overrides):
        """An override of None omits that parameter of the authorization request."""
        self.client = client
        self.code_verifier = secrets.token_urlsafe(48)
        parameters = {
            "client_id": "esquina-mobile",
            "redirect_uri": REDIRECT_URI,
            "response_type": "code",
            "scope": "openid",
            "state": secrets.token_urlsafe(),
            "nonce": secrets.token_urlsafe(),
            "code_challenge": create_s256_code_challenge(self.code_verifier),
            "code_challenge_method": "S256",
            **overrides,
        }
        self.parameters = {name: value for name, value in parameters.items() if value is not None}

    def open_page(self):
        return self.client.get("/oauth/authorize", params=self.parameters, follow_redirects=False)

    def submit_form(self, path, **fields):
        return self.client.post(path, params=self.parameters, data=fields, follow_redirects=False)

    def send_code(self, email=EMAIL, **fields):
        return self.submit_form("/oauth/send-code", email=email, **fields)

    def request_code(self, email=EMAIL):
        """Have a code sent to `email` and return it."""
        assert self.send_code(email).status_code == 200
        mail = self.client.app.state.runtime.mailer.sent_mails[-1]
        return re.search(r"\d{6}", mail.text_body)[0]

    def verify_code(self, code, email=EMAIL):
        return self.submit_form("/oauth/verify-code", email=email, code=code)

    def request_authorization_code(self, email=EMAIL):
        return read_redirect_query(self.verify_code(self.request_code(email), email))["code"]

    def create_session(self, authorization_code, **overrides):
        body = {
            "code": authorization_code,
            "codeVerifier": self.code_verifier,
            "redirectUri": self.parameters["redirect_uri"],
            "nonce": self.parameters["nonce"],
        }
        return self.client.post("/auth/session", json={**body, **overrides})


def sign_in(client, email=EMAIL, **overrides):
    """Go through the whole flow, and return the headers of the new session."""
    flow = SignInFlow(client, **overrides)
    token = flow.create_session(flow.request_authorization_code(email)).json()["token"]
    return {"Authorization": f"Bearer {token}"}
