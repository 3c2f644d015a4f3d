import csv
from codecs import BOM_UTF8
from io import StringIO

import pytest

from app.exports import service
from test.support.builders import build_patch

DATE_RANGE = {"from": "2027-01-08", "to": "2027-01-08"}


async def read_export(client, export_type):
    response = await client.get(f"/exports/{export_type}", params=DATE_RANGE)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


async def test_empty_export_has_a_byte_order_mark_and_a_header(coordinator_client):
    response = await coordinator_client.get("/exports/orders", params=DATE_RANGE)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(BOM_UTF8 + b"Order,Client,Address,")


async def test_order_row_names_its_technician_and_status(coordinator_client, started_work_order):
    [row] = await read_export(coordinator_client, "orders")

    assert (row["Technician"], row["Status"]) == ("Test Technician", "In progress")


async def test_application_row_has_the_copied_product_details(coordinator_client, application_id):
    [row] = await read_export(coordinator_client, "product-applications")

    assert (row["Registration number"], row["Active ingredient (%)"]) == ("TEST-1", "50")


async def test_pest_row_has_its_point_and_level(coordinator_client, order_client, point_id):
    await order_client.create_record("pest-entries", pointId=point_id, species="Rat", level=2)

    [row] = await read_export(coordinator_client, "pest-findings")

    assert (row["Point"], row["Species"], row["Level"]) == ("1", "Rat", "2")


async def test_negative_reading_stays_a_number(coordinator_client, order_client, point_id):
    await order_client.create_record("readings", pointId=point_id, value=-18.5)

    [row] = await read_export(coordinator_client, "readings")

    assert row["Value"] == "-18.5"


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+44 20 7946", "'+44 20 7946"),
        ("-2 basement", "'-2 basement"),
        ("@gate", "'@gate"),
        ('Café "Ω", rear\nsecond line', 'Café "Ω", rear\nsecond line'),
    ],
)
async def test_user_text_stays_text(coordinator_client, create_work_order, notes, expected):
    await create_work_order(notes=notes)

    [row] = await read_export(coordinator_client, "orders")

    assert row["Notes"] == expected


async def test_range_covers_whole_days_in_the_branch_time_zone(
    coordinator_client, create_work_order
):
    await coordinator_client.patch("/branch", json=build_patch(timeZone="Pacific/Auckland"))
    for local_time in ("07T23:59", "08T00:00", "08T23:59", "09T00:00"):
        await create_work_order(scheduledAt=f"2027-01-{local_time}:00+13:00")

    rows = await read_export(coordinator_client, "orders")

    assert [row["Scheduled"] for row in rows] == ["2027-01-08 00:00:00", "2027-01-08 23:59:00"]


async def test_export_continues_over_batches(coordinator_client, create_work_order, monkeypatch):
    monkeypatch.setattr(service, "BATCH_ROW_COUNT", 2)
    codes = [(await create_work_order())["code"] for _ in range(5)]

    rows = await read_export(coordinator_client, "orders")

    assert [row["Order"] for row in rows] == codes


@pytest.mark.parametrize(
    "export_type", ["orders", "product-applications", "readings", "pest-findings"]
)
async def test_export_omits_other_branches(
    other_branch_client, order_client, point_id, application_id, export_type
):
    await order_client.create_record("readings", pointId=point_id)
    await order_client.create_record("pest-entries", pointId=point_id)

    assert await read_export(other_branch_client, export_type) == []


@pytest.mark.parametrize(
    "query", ["from=2027-01-09&to=2027-01-08", "from=2027-01-08", "from=2027-01-08&to=9999-12-31"]
)
async def test_invalid_range_returns_422(coordinator_client, query):
    response = await coordinator_client.get(f"/exports/orders?{query}")

    assert response.status_code == 422
