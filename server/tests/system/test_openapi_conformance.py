"""Sends generated valid and invalid requests to every route, for resources that exist."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.scenario import create_scenario, get_route_resource
from tests.system.workers import RECENT_TIME, TIMEOUT_SECONDS

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# In the scenario, only the witness is allowed to call these.
WITNESS_ROUTES = {
    "POST /reports/{id}/offers",
    "GET /offers/mine",
    "GET /offers/mine/{id}",
    "POST /offers/{id}/photos",
    "POST /offers/{id}/withdraw",
    "POST /contact-requests/{id}/accept",
    "POST /contact-requests/{id}/decline",
}

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture(params=[result.ok().label for result in schema.get_all_operations()])
def route(request):
    return request.param


@pytest.fixture
async def path_parameters(route, first_client, second_client):
    if "{id}" not in route:
        return {}
    scenario = await create_scenario(first_client, second_client, occurred_at=RECENT_TIME)
    return {"id": get_route_resource(scenario, route)["id"]}


@given(data=st.data())
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_response_is_documented_and_no_server_error(
    data, route, path_parameters, worker, first_client, second_client
):
    method, path = route.split()
    strategies = [schema[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode]
    case = data.draw(st.one_of(strategies))
    case.path_parameters.update(path_parameters)
    client = second_client if route in WITNESS_ROUTES else first_client

    case.call_and_validate(
        base_url=worker.url,
        headers={"Authorization": client.headers["Authorization"]},
        checks=CHECKS,
        timeout=TIMEOUT_SECONDS,
    )
