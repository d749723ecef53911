"""Schemathesis generates valid and invalid requests from the OpenAPI file."""

from functools import cache

import hypothesis
import pytest
import requests
import schemathesis
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.openapi_inputs import OPENAPI_PATH
from tests.api.route_table import CALLERS_BY_ROUTE

# For a deeper search, change the seed and raise the counts.
SEED = 1
EXAMPLE_COUNTS = {GenerationMode.POSITIVE: 4, GenerationMode.NEGATIVE: 2}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# These change the caller's role and end its session, so they run last, in this order.
FINAL_ROUTES = ["PATCH /me", "POST /me/deletion"]


@pytest.fixture(scope="module")
def operations_by_route():
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.config.generation.update(with_security_parameters=False)
    return {result.ok().label: result.ok() for result in schema.get_all_operations()}


@cache
def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNTS[mode],
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_existing_ids(case, resource_ids):
    """Replace generated ids, which would all end at a 404."""
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            for name in values:
                values[name] = resource_ids.get(to_snake(name), values[name])


def build_cases(operation, resource_ids):
    cases = generate_cases(operation, GenerationMode.POSITIVE)
    if operation.body or operation.query:
        cases = cases + generate_cases(operation, GenerationMode.NEGATIVE)
    # The first case keeps its generated ids.
    for case in cases[1:]:
        insert_existing_ids(case, resource_ids)
    return cases


def send_case(user, case):
    """Send `case` through the shared test client, whose event loop owns the connection pool."""
    request = requests.Request(**case.as_transport_kwargs(str(user.client.base_url))).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return user.send_request(request.method, request.url, content=request.body, headers=headers)


@pytest.mark.parametrize("role", ["customer", "provider", "admin"])
def test_responses_conform_to_schema(
    operations_by_route, users_by_role, resource_ids, role, subtests
):
    user = users_by_role[role]

    def check_route(route):
        with subtests.test(route):
            for case in build_cases(operations_by_route[route], resource_ids):
                case.validate_response(send_case(user, case), checks=CHECKS)

    for route in operations_by_route:
        if role in CALLERS_BY_ROUTE[route] and route not in FINAL_ROUTES:
            check_route(route)
    assert user.fetch_json("GET", "/me")["role"] == role
    for route in FINAL_ROUTES:
        check_route(route)
