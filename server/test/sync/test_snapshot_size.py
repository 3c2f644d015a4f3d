import json

import pytest

from app import limits
from test.support.builders import build_patch

# Android's storage cannot read back a larger value.
MAX_STORED_VALUE_BYTES = 2_000_000
# Keeps room in each record for a full fieldEditedAt map and for fractional seconds.
EDITABLE_RECORD_MARGIN_BYTES = 250
RECORD_MARGIN_BYTES = 10
ORDER_MARGIN_BYTES = 10_000

MAX_RECORD_COUNTS = {
    "photos": limits.MAX_PHOTO_COUNT + 1,  # An inherited plan background is not counted.
    "points": limits.MAX_POINT_COUNT,
    "readings": limits.MAX_READING_COUNT,
    "pestEntries": limits.MAX_PEST_ENTRY_COUNT,
    "treatmentRuns": limits.MAX_TREATMENT_RUN_COUNT,
    "productApplications": limits.MAX_PRODUCT_APPLICATION_COUNT,
}
FOUR_BYTE_CHARACTER = "🐀"
NAME = FOUR_BYTE_CHARACTER * limits.MAX_NAME_LENGTH
NOTES = FOUR_BYTE_CHARACTER * limits.MAX_NOTES_LENGTH
UNIT = FOUR_BYTE_CHARACTER * limits.MAX_UNIT_LENGTH
LONGEST_NUMBER = 1.2345678901234567e-100


def measure_json_bytes(value):
    return len(json.dumps(value, ensure_ascii=False, separators=(",", ":")).encode())


@pytest.fixture
async def license(create_license):
    return await create_license(number=NAME)


@pytest.fixture
async def longest_order_fields(coordinator_client, technician_client, order_client):
    address = FOUR_BYTE_CHARACTER * limits.MAX_ADDRESS_LENGTH
    outline = [{"x": LONGEST_NUMBER, "y": LONGEST_NUMBER}] * limits.MAX_OUTLINE_VERTEX_COUNT
    patches = {
        "": build_patch(clientName=NAME, addressLabel=address, notes=NOTES),
        "/site-data": build_patch(accessNotes=NOTES, siteContactRole=NAME),
        "/plan": build_patch(outline=outline),
    }
    for path, patch in patches.items():
        (await coordinator_client.patch(order_client.path + path, json=patch)).raise_for_status()
    await technician_client.post_json(f"{order_client.path}/report-problem", {"reason": NOTES})


@pytest.fixture
async def longest_findings(technician_client, order_client, device_id):
    caption = FOUR_BYTE_CHARACTER * limits.MAX_CAPTION_LENGTH
    await technician_client.upload_photo(order_client.work_order, caption=caption)
    point_id = await order_client.create_record(
        "points",
        label=FOUR_BYTE_CHARACTER * limits.MAX_POINT_LABEL_LENGTH,
        x=LONGEST_NUMBER,
        y=LONGEST_NUMBER,
    )
    await order_client.create_record(
        "readings",
        pointId=point_id,
        source="device",
        deviceId=device_id,
        instrument=FOUR_BYTE_CHARACTER * limits.MAX_INSTRUMENT_LENGTH,
        mode="stabilized",
        trend="falling",
        quantity=UNIT,
        unit=UNIT,
        value=LONGEST_NUMBER,
    )
    await order_client.create_record(
        "pest-entries",
        pointId=point_id,
        species=FOUR_BYTE_CHARACTER * limits.MAX_SPECIES_LENGTH,
        note=FOUR_BYTE_CHARACTER * limits.MAX_PEST_NOTE_LENGTH,
    )


@pytest.fixture
async def longest_treatments(coordinator_client, order_client, device_id, build_product):
    (await order_client.client.patch("/me", json=build_patch(displayName=NAME))).raise_for_status()
    profiles = await coordinator_client.get_json("/treatment-profiles")
    await order_client.create_record(
        "treatment-runs",
        deviceId=device_id,
        profileId=profiles["items"][0]["id"],
        profileName=NAME,
        params={"durationMin": 1440, "setpoint": LONGEST_NUMBER, "unit": UNIT},
        state="error",
        errorCode=NAME,
    )
    product = build_product(
        **dict.fromkeys(["name", "registrationNumber", "activeIngredient"], NAME),
        fumigant={"gas": UNIT, "clearanceLimit": LONGEST_NUMBER, "unit": UNIT},
    )
    await coordinator_client.post_json("/products", product)
    await order_client.create_record(
        "product-applications",
        productId=product["id"],
        unit=UNIT,
        **dict.fromkeys(["lot", "method", "treatedSite", "targetPest"], NAME),
    )


@pytest.mark.usefixtures("longest_order_fields", "longest_findings", "longest_treatments")
async def test_largest_allowed_snapshot_fits_the_phone_storage(order_client):
    snapshot = await order_client.get_snapshot()

    size_bytes = ORDER_MARGIN_BYTES + limits.MAX_PREVIOUS_VISITS_BYTES
    for collection, max_count in MAX_RECORD_COUNTS.items():
        [record] = snapshot.pop(collection)
        margin = EDITABLE_RECORD_MARGIN_BYTES if "fieldEditedAt" in record else RECORD_MARGIN_BYTES
        size_bytes += max_count * (measure_json_bytes(record) + margin)
    assert size_bytes + measure_json_bytes(snapshot) < MAX_STORED_VALUE_BYTES
