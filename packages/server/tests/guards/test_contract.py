"""Schemathesis sends each operation valid and invalid input, the same on every run."""

import os
from urllib.parse import urlsplit

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.guards.operations import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    build_body,
    build_parameters,
    call_operation,
)

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SETTINGS = settings(
    max_examples=int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "12")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@st.composite
def generate_case(draw, operation_id, scenario):
    """Random IDs never get past a 404, so the scenario's values replace most generated ones."""
    operation = SCHEMA.find_operation_by_id(operation_id)
    has_input = operation.body or operation.query or operation.path_parameters
    mode = draw(st.sampled_from(GenerationMode)) if has_input else GenerationMode.POSITIVE
    case = draw(operation.as_strategy(mode))
    parameters = build_parameters(operation_id, scenario)
    for generated_values, known_values in [
        (case.path_parameters, parameters),
        (case.query, parameters),
        (case.body, build_body(operation_id, parameters) or {}),
    ]:
        if isinstance(generated_values, dict):
            for name in sorted(generated_values.keys() & known_values.keys()):
                if draw(st.sampled_from([True, True, True, False])):
                    generated_values[name] = known_values[name]
    return case


@pytest.fixture(scope="module")
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_responses_follow_the_contract(operation_id, scenario, socket_url, http_session):
    base_url = f"http://{urlsplit(socket_url).netloc}"

    @SETTINGS
    @given(generate_case(operation_id, scenario))
    def check_case(case):
        case.call_and_validate(
            base_url=base_url,
            session=http_session,
            headers=dict(scenario.driver.headers),
            checks=CHECKS,
        )

    response = call_operation(scenario.driver, operation_id, scenario)
    SCHEMA.find_operation_by_id(operation_id).validate_response(response)
    check_case()
