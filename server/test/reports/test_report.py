from io import BytesIO

import pytest
from pypdf import PdfReader

from app.reports import service
from test.support.builders import build_patch
from test.support.order_client import OrderClient
from test.support.responses import get_error

TARGET = {"quantity": "PH3", "unit": "ppm", "threshold": 300, "durationMin": 30}


def get_report_path(work_order):
    return f"/work-orders/{work_order['id']}/report"


@pytest.fixture
def read_report(technician_client):
    """Returns the text of a report, with single spaces between its words."""

    async def read_report(work_order):
        response = await technician_client.get(get_report_path(work_order))
        pages = PdfReader(BytesIO(response.raise_for_status().content)).pages
        return " ".join(word for page in pages for word in page.extract_text().split())

    return read_report


@pytest.fixture
def complete_and_read_report(complete_work_order, read_report):
    async def complete_and_read_report(work_order):
        await complete_work_order(work_order)
        return await read_report(work_order)

    return complete_and_read_report


async def test_report_is_a_pdf_download(coordinator_client, completed_work_order):
    response = await coordinator_client.get(get_report_path(completed_work_order))

    assert response.headers["Content-Type"] == "application/pdf"
    assert 'filename="service-report-WO-1001.pdf"' in response.headers["Content-Disposition"]


async def test_smallest_report_identifies_the_visit(completed_work_order, read_report):
    expected = ["Test branch", "1 Test Street", "Test Technician", "FUM-1", "100 m²", "Page 1 of 1"]

    report_text = await read_report(completed_work_order)

    assert [text for text in expected if text in report_text] == expected


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [
        ("Łódź Μύλοι Зерно", "Łódź Μύλοι Зерно"),
        ("<b>R&amp;D</i> <br/>", "<b>R&amp;D</i> <br/>"),
        ("Cafe\u0301", "Café"),
        ("Mill 🐀", "Mill □"),
    ],
)
async def test_user_text_prints_as_text(
    create_work_order, complete_and_read_report, client_name, expected
):
    work_order = await create_work_order(clientName=client_name)

    assert expected in await complete_and_read_report(work_order)


async def test_times_are_in_the_branch_time_zone(
    coordinator_client, completed_work_order, read_report
):
    await coordinator_client.patch("/branch", json=build_patch(timeZone="Pacific/Auckland"))

    assert "Completed 8 Jan 2027, 22:00" in await read_report(completed_work_order)


async def test_manual_and_unstable_readings_are_labelled(
    order_client, point_id, device_id, complete_and_read_report
):
    device_fields = {
        "source": "device",
        "deviceId": device_id,
        "instrument": "",
        "mode": "stabilized",
    }
    await order_client.create_record("readings", pointId=point_id, value=1)
    await order_client.create_record(
        "readings", pointId=point_id, value=2, isUnstable=True, **device_fields
    )

    text = await complete_and_read_report(order_client.work_order)

    assert "1 ppm Manual Detector tube" in text
    assert "2 ppm Unstable TU-1" in text


@pytest.mark.parametrize(
    "expected", ["3.5 kg 35 g/m²", "0.3 ppm PH₃ 0.1 ppm", "Cleared for entry 8 Jan 2027, 10:00"]
)
async def test_fumigation_shows_its_dose_and_clearance(
    order_client, point_id, application_id, clock, complete_and_read_report, expected
):
    await order_client.post_command("aeration")
    clock.advance_time(hours=1)
    await order_client.create_record("readings", pointId=point_id, value=0.1)
    await order_client.post_command("clearance")

    assert expected in await complete_and_read_report(order_client.work_order)


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ([300, 300], "The target was reached at every point. Shortest exposure 30 min"),
        ([300, 299], "The target was not reached. Shortest exposure 0 s"),
        ([300], "Fewer than two readings"),
    ],
)
async def test_report_states_the_exposure_result(
    technician_client, create_work_order, clock, complete_and_read_report, values, expected
):
    order_client = OrderClient(technician_client, await create_work_order(exposureTarget=TARGET))
    point_id = await order_client.create_record("points")
    for value in values:
        await order_client.create_record("readings", pointId=point_id, value=value)
        clock.advance_time(minutes=30)

    assert expected in await complete_and_read_report(order_client.work_order)


async def test_target_without_points_is_not_reached(create_work_order, complete_and_read_report):
    work_order = await create_work_order(exposureTarget=TARGET)

    assert "The target was not reached" in await complete_and_read_report(work_order)


async def test_edit_after_completion_is_listed_as_a_correction(
    coordinator_client, completed_work_order, read_report
):
    await coordinator_client.patch_site_data(completed_work_order, areaM2=120)

    text = await read_report(completed_work_order)

    assert "Test Coordinator Site data changed Area (m²): 120" in text


async def test_follow_up_and_branch_notes_are_not_corrections(
    coordinator_client, completed_work_order, create_follow_up, read_report
):
    await create_follow_up(completed_work_order)
    path = f"/work-orders/{completed_work_order['id']}"
    await coordinator_client.patch(path, json=build_patch(notes="Pays late"))

    assert "Corrections" not in await read_report(completed_work_order)


@pytest.mark.parametrize("text", ["Gate code 4471", "Corrections"])
async def test_access_notes_are_omitted(
    coordinator_client, completed_work_order, read_report, text
):
    await coordinator_client.patch_site_data(completed_work_order, accessNotes="Gate code 4471")

    assert text not in await read_report(completed_work_order)


async def test_trend_ends_at_the_reported_visit(create_series, read_report):
    visits = await create_series(*({"Door": {"Rat": level}} for level in (1, 3, 4)))

    assert "Worse: 1 to 3" in await read_report(visits[1])


async def test_missing_photo_file_is_marked(completed_work_order, media_storage, read_report):
    media_storage.files.clear()

    assert "Photo not available" in await read_report(completed_work_order)


async def test_rendering_holds_no_database_connection(
    app, technician_client, completed_work_order, monkeypatch
):
    pool = app.state.engine.pool
    monkeypatch.setattr(service, "render_report", lambda _: str(pool.checkedout()).encode())

    response = await technician_client.get(get_report_path(completed_work_order))

    assert response.text == "0"


async def test_open_work_order_gets_409(technician_client, started_work_order):
    response = await technician_client.get(get_report_path(started_work_order))

    assert get_error(response) == (409, "invalid_status")


async def test_open_late_fumigant_application_gets_409(
    technician_client, completed_work_order, fumigant_id
):
    order_client = OrderClient(technician_client, completed_work_order)
    await order_client.post_record("product-applications", productId=fumigant_id)

    response = await technician_client.get(get_report_path(completed_work_order))

    assert get_error(response) == (409, "report_unavailable")
