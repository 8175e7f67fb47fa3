"""The number of SQL statements of a request does not grow with its items or matches."""

import pytest
from sqlalchemy import event

from tests.support.api import ORIGIN, build_report_body, create_report
from tests.support.interactions import create_appeal, create_offer, request_contact
from tests.support.media import upload_photo, upload_voice


@pytest.fixture
def count_statements(resources):
    async def count(request):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
        response = await request
        event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)
        response.raise_for_status()
        return len(statements)

    return count


@pytest.fixture
def create_account(sign_in):
    """Return a client with at least `size` items in each list, and its report with most of them."""

    async def create(size):
        client = await sign_in(f"owner-{size}@example.org")
        report = await create_appeal(client)
        for index in range(size):
            other_client = await sign_in(f"other-{size}-{index}@example.org")
            offer = await create_offer(other_client, report)
            await upload_photo(other_client, offer)
            await request_contact(client, offer)
            await create_offer(client, await create_appeal(other_client))
            report_with_media = await create_report(client)
            await upload_photo(client, report_with_media)
            await upload_voice(client, report_with_media)
        return client, report

    return create


async def test_statement_counts_do_not_depend_on_item_counts(create_account, count_statements):
    requests = [
        ("GET", "/reports/mine", None),
        ("GET", "/reports/{id}", None),
        ("GET", "/reports/{id}/matches", None),
        ("GET", "/reports/{id}/offers", None),
        ("GET", f"/appeals?lat={ORIGIN.lat}&lng={ORIGIN.lng}", None),
        ("GET", "/offers/mine", None),
        ("GET", "/contact-requests", None),
        ("GET", "/notifications", None),
        ("POST", "/notifications/read-all", None),
        ("POST", "/reports", build_report_body()),
        ("PATCH", "/reports/{id}", {"vehicleType": "other"}),
        ("DELETE", "/reports/{id}", None),
        ("DELETE", "/users/me", None),
    ]

    async def count_by_route(size):
        client, report = await create_account(size)
        return {
            (method, path): await count_statements(
                client.request(method, path.format(id=report["id"]), json=body)
            )
            for method, path, body in requests
        }

    assert await count_by_route(1) == await count_by_route(5)
