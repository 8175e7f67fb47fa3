from datetime import timedelta

import pytest

from tests.support.api import INCIDENT_TIME, create_report, get_json, list_items, update_report
from tests.support.media import upload_photo, upload_voice


async def get_shared_view(client, report):
    return await get_json(client, f"/reports/{report['id']}/shared-view")


async def test_list_leaves_out_other_users_reports(first_client, second_client):
    await create_report(second_client)

    page = await get_json(first_client, "/reports/mine")

    assert page == {"items": [], "nextCursor": None, "totalCount": 0}


async def test_list_is_ordered_by_newest_occurrence(first_client):
    middle, oldest, newest = [
        await create_report(first_client, occurred_at=INCIDENT_TIME - timedelta(days=days))
        for days in (1, 2, 0)
    ]

    assert await list_items(first_client, "/reports/mine") == [newest, middle, oldest]


async def test_pages_cover_reports_with_equal_times_exactly_once(first_client):
    for _ in range(4):
        await create_report(first_client)

    first_page = await get_json(first_client, "/reports/mine", limit=2)
    last_page = await get_json(
        first_client, "/reports/mine", limit=2, cursor=first_page["nextCursor"]
    )

    assert first_page["items"] + last_page["items"] == await list_items(
        first_client, "/reports/mine"
    )
    assert last_page["nextCursor"] is None


async def test_total_count_covers_all_pages(first_client):
    for _ in range(3):
        await create_report(first_client)

    assert (await get_json(first_client, "/reports/mine", limit=1))["totalCount"] == 3


@pytest.mark.parametrize(
    ("field", "value"), [("cursor", "not-a-cursor"), ("cursor", "ü"), ("limit", 0), ("limit", 101)]
)
async def test_invalid_page_parameter_names_the_field(first_client, field, value):
    response = await first_client.get("/reports/mine", params={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_report_is_found_by_its_idempotency_key(first_client):
    report = await create_report(first_client, idempotency_key="draft-1")

    assert await get_json(first_client, "/reports/by-idempotency-key/draft-1") == report


async def test_listed_report_and_media_have_their_idempotency_keys(first_client):
    report = await create_report(first_client, idempotency_key="draft")
    await upload_photo(first_client, report, idempotency_key="photo")
    await upload_voice(first_client, report, idempotency_key="voice")

    [listed_report] = await list_items(first_client, "/reports/mine")

    items = [listed_report, *listed_report["photos"], *listed_report["voiceAttachments"]]
    assert [item["idempotencyKey"] for item in items] == ["draft", "photo", "voice"]


async def test_shared_view_has_the_values_of_the_appeal(first_client, second_client):
    report = await create_report(
        first_client,
        occurredAt="2026-06-15T12:34:56+02:00",
        description="B-AB 123 cut me off. Write to rider@example.org",
        seekWitnesses=True,
    )

    shared_view = await get_shared_view(first_client, report)

    appeal = await get_json(second_client, f"/appeals/{report['id']}")
    assert appeal == shared_view | {"id": report["id"], "isOwn": False, "ownOfferId": None}


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"description": "It was bab123 again."}, "It was ••• again."),
        ({"plate": None}, "Either ••• or kxy42 did it."),
        ({"plate": "K-XY 42"}, "Either ••• or ••• did it."),
        ({"plate": "K-XY 42", "description": "Not bab123 but kxy42."}, "Not ••• but •••."),
    ],
)
async def test_edit_masks_the_previous_and_the_new_plate(first_client, changes, expected):
    report = await create_report(
        first_client, plate="B-AB 123", description="Either bab123 or kxy42 did it."
    )

    await update_report(first_client, report, **changes)

    assert (await get_shared_view(first_client, report))["description"] == expected
