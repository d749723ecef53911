"""Schemathesis generates valid and invalid requests from the OpenAPI file."""

from functools import cache, partial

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

from chamak.accounts.admins import grant_admin_role
from tests.api.openapi_inputs import OPENAPI_PATH
from tests.api.route_table import CALLERS_BY_ROUTE
from tests.api.valid_inputs import VALUES_BY_NAME, ValidInputs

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


def replace_values(generated, known_values):
    """Replace what is known by name. `known_values` names a field in either letter case."""
    return {
        name: known_values.get(name, known_values.get(to_snake(name), value))
        for name, value in (generated or {}).items()
    }


def insert_path_values(case, values):
    return case.operation.Case(
        path_parameters=replace_values(case.path_parameters, values),
        headers=case.headers,
        query=case.query,
        body=case.body,
        media_type=case.media_type,
    )


def insert_valid_values(case, shared_values, route_values):
    """`shared_values` only replace generated values; `route_values` are also added if absent."""
    case = insert_path_values(case, shared_values | route_values)
    fields = {name: route_values[name] for name in route_values.keys() - case.path_parameters}
    if isinstance(case.body, dict):
        case.body = replace_values(case.body, shared_values) | fields
    else:
        case.query = replace_values(case.query, shared_values) | fields
    return case


def iterate_cases(operation, shared_values, create_route_values):
    positive_cases = generate_cases(operation, GenerationMode.POSITIVE)
    # As generated, a case reaches the refusal of an unknown id or of an unusable value.
    yield positive_cases[-1]
    for case in positive_cases:
        route_values = create_route_values()
        yield insert_valid_values(case, shared_values, route_values)
    if operation.body or operation.query:
        for case in generate_cases(operation, GenerationMode.NEGATIVE):
            yield insert_path_values(case, shared_values | route_values)


def send_case(user, case):
    """Send `case` through the shared test client, whose event loop owns the connection pool."""
    request = requests.Request(**case.as_transport_kwargs(str(user.client.base_url))).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return user.send_request(request.method, request.url, content=request.body, headers=headers)


@pytest.mark.parametrize("role", ["customer", "provider", "admin"])
def test_responses_conform_to_schema(
    operations_by_route, users_by_role, service, resource_ids, db, role, subtests
):
    user = users_by_role[role]
    inputs = ValidInputs(**users_by_role, service=service)
    # The last admin could not delete their account.
    grant_admin_role(db, "second@example.com")
    db.commit()

    def check_route(route):
        create_values = partial(inputs.create_values, route, user)
        cases = iterate_cases(
            operations_by_route[route], VALUES_BY_NAME | resource_ids, create_values
        )
        with subtests.test(route):
            responses = []
            for case in cases:
                responses.append(send_case(user, case))
                case.validate_response(responses[-1], checks=CHECKS)
            assert any(response.is_success for response in responses), (
                f"Every case was refused; add the missing values to valid_inputs.py: "
                f"{[response.text for response in responses]}"
            )

    for route in operations_by_route:
        if role in CALLERS_BY_ROUTE[route] and route not in FINAL_ROUTES:
            check_route(route)
    assert user.fetch_json("GET", "/me")["role"] == role
    for route in FINAL_ROUTES:
        check_route(route)
