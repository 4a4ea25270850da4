"""Runs `esquina serve` as a real process."""

import json
import os
import subprocess
import sys

import httpx2
import pytest
from PIL import Image

from dev.servers import find_free_port, is_port_open, wait_until
from esquina.auth.sign_in_codes import IP_ADDRESS_LIMIT
from tests.support.photos import encode_image, put_photo
from tests.support.production import build_environment
from tests.support.sign_in import SignInFlow, read_redirect_query
from tests.support.smtp import run_smtp_server

STARTUP_TIMEOUT_SECONDS = 120
LIMITED_ADDRESS = "192.0.2.1"


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "serve.log"


@pytest.fixture(scope="module")
def http_client(settings, smtp_port, log_path):
    port = find_free_port()
    command = [sys.executable, "-m", "esquina", "serve", f"--port={port}", "--processes=1"]
    environment = {**os.environ, **build_environment(settings, smtp_port), "PHOTO_DIRECTORY": "."}
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            command, cwd=log_path.parent, env=environment, stdout=log_file, stderr=log_file
        ) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=20, trust_env=False) as client,
    ):
        try:
            wait_until(lambda: is_port_open(port), STARTUP_TIMEOUT_SECONDS)
            yield client
        finally:
            process.terminate()


@pytest.fixture(autouse=True)
def smtp_server(smtp_port, runtime):
    with run_smtp_server(smtp_port) as handler:
        yield handler


def test_code_from_the_smtp_server_signs_in(http_client, smtp_server):
    flow = SignInFlow(http_client)
    flow.send_code()

    redirect = flow.verify_code(smtp_server.messages[0]["Subject"][:6])

    assert flow.create_session(read_redirect_query(redirect)["code"]).status_code == 200


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [
        ("192.0.2.2", 200),
        (LIMITED_ADDRESS, 429),
        # The proxy appends its peer to whatever the client has sent.
        (f"192.0.2.2, {LIMITED_ADDRESS}", 429),
    ],
)
def test_sign_in_limit_counts_the_address_that_the_proxy_forwards(
    forwarded_for, expected_status, http_client, runtime, monkeypatch
):
    for _ in range(IP_ADDRESS_LIMIT.amount):
        runtime.rate_limiter.enforce_limit(IP_ADDRESS_LIMIT, LIMITED_ADDRESS)
    monkeypatch.setitem(http_client.headers, "X-Forwarded-For", forwarded_for)

    assert SignInFlow(http_client).send_code().status_code == expected_status


def test_unhandled_exception_is_logged_without_its_text(http_client, rider, log_path):
    rider.client = http_client
    (log_path.parent / f"{rider.id}.jpg").mkdir()

    assert put_photo(rider, encode_image(Image.new("RGB", (8, 8)))).status_code == 500

    wait_until(lambda: "IsADirectoryError" in log_path.read_text())
    events = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert rider.id not in str(events)
