"""No request to any operation of the OpenAPI file causes a server error."""

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings

from dev.fake_store import FakeStore
from tests.bad_input.existing_rows import create_existing_rows
from tests.bad_input.malformed_inputs import list_malformed_inputs
from tests.bad_input.request_strategies import (
    build_input_schema,
    build_object_strategy,
    build_request,
)
from tests.factories.users import build_auth_headers
from tests.groups.openapi_operations import OPERATIONS

SEED = 20270110
VALID_EXAMPLE_COUNT = 6


@pytest.fixture(autouse=True)
def install_fake_store(app):
    """Without a verifier, submit_receipt returns 503 before it reads its input."""
    app.state.receipt_verifier = FakeStore("secret-of-the-store-in-tests")
    yield
    app.state.receipt_verifier = None


def draw_examples(strategy):
    """Hypothesis cannot drive a coroutine on the fixtures' event loop, so it only generates."""
    examples = []

    @seed(SEED)
    @settings(
        max_examples=VALID_EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_operation_returns_no_server_error(client, database, operation_id):
    operation = OPERATIONS[operation_id]
    viewer, ids_by_kind = await create_existing_rows(database)
    headers = await build_auth_headers(database, viewer)
    valid_inputs = draw_examples(build_object_strategy(build_input_schema(operation), ids_by_kind))
    # The first example is the simplest, so it is the most likely to pass the service's rules.
    malformed_inputs = list_malformed_inputs(operation, valid_inputs[0])

    # Malformed inputs come first, because a valid one can delete the row.
    for inputs in [*malformed_inputs, *valid_inputs]:
        # pytest shows the output of a failed test, whose last line is then the failing input.
        print(ascii(inputs)[:500])
        response = await client.send(build_request(client, operation, inputs, headers))

        assert response.status_code < 500, response.text
