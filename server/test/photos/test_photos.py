import errno
from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image

from app.limits import MAX_PHOTO_BYTES
from test.support.builders import build_image, build_mutation, build_patch, generate_id
from test.support.responses import get_error

PHOTO_ID = generate_id()


async def list_photos(client, work_order):
    return (await client.get_snapshot(work_order))["photos"]


def build_51_megapixel_image():
    output = BytesIO()
    Image.new("1", (10_000, 5_100)).save(output, "PNG")
    return output.getvalue()


async def test_upload_adds_the_photo_to_the_snapshot(technician_client, work_order):
    response = await technician_client.upload_photo(work_order, caption="Loading bay")

    [photo] = await list_photos(technician_client, work_order)
    assert (photo["caption"], photo["storageKey"]) == ("Loading bay", response.json()["storageKey"])


@pytest.mark.parametrize(("variant", "expected_width"), [("content", 800), ("thumbnail", 400)])
async def test_png_declared_as_jpeg_is_served_as_jpeg(
    technician_client, work_order, variant, expected_width
):
    content = build_image((800, 600), "PNG")
    await technician_client.upload_photo(work_order, id=PHOTO_ID, content=content)

    response = await technician_client.get(f"/photos/{PHOTO_ID}/{variant}")

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.width) == ("JPEG", expected_width)


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: b"", (422, "unsupported_image")),
        (lambda: b"<svg></svg>", (422, "unsupported_image")),
        (lambda: build_image(format="TIFF"), (422, "unsupported_image")),
        (lambda: build_image((800, 600))[:-2000], (422, "corrupt_image")),
        (build_51_megapixel_image, (422, "too_many_pixels")),
        (lambda: build_image().ljust(MAX_PHOTO_BYTES + 1), (413, "content_too_large")),
    ],
    ids=["empty", "SVG", "TIFF", "truncated", "51 megapixels", "over 15 MB"],
)
async def test_unusable_file_is_refused_and_not_stored(
    technician_client, work_order, media_storage, build_content, expected_error
):
    response = await technician_client.upload_photo(work_order, content=build_content())

    assert get_error(response) == expected_error
    assert media_storage.files == {}


async def test_file_of_exactly_15_mb_is_accepted(technician_client, work_order):
    content = build_image().ljust(MAX_PHOTO_BYTES)

    assert (await technician_client.upload_photo(work_order, content=content)).status_code == 201


async def test_repeated_upload_does_not_replace_the_image(technician_client, work_order):
    await technician_client.upload_photo(work_order, id=PHOTO_ID)
    expected_content = (await technician_client.get(f"/photos/{PHOTO_ID}/content")).content

    await technician_client.upload_photo(work_order, id=PHOTO_ID, content=build_image(color="red"))

    assert (await technician_client.get(f"/photos/{PHOTO_ID}/content")).content == expected_content


@pytest.mark.parametrize(("length", "expected_length"), [(200, 200), (201, 0)])
async def test_caption_holds_up_to_200_characters(
    technician_client, work_order, length, expected_length
):
    await technician_client.upload_photo(work_order, id=PHOTO_ID)

    await technician_client.patch(f"/photos/{PHOTO_ID}", json=build_patch(caption="x" * length))

    [photo] = await list_photos(technician_client, work_order)
    assert len(photo["caption"]) == expected_length


async def test_deleted_photo_is_not_served(technician_client, work_order):
    await technician_client.upload_photo(work_order, id=PHOTO_ID)

    await technician_client.delete(f"/photos/{PHOTO_ID}")

    assert (await technician_client.get(f"/photos/{PHOTO_ID}/content")).status_code == 404


async def test_repeated_delete_succeeds(technician_client, work_order):
    await technician_client.upload_photo(work_order, id=PHOTO_ID)
    await technician_client.delete(f"/photos/{PHOTO_ID}")

    assert (await technician_client.delete(f"/photos/{PHOTO_ID}")).status_code == 200


async def test_upload_that_arrives_after_its_delete_has_no_effect(technician_client, work_order):
    delete = build_mutation("photo.delete", work_order, record_id=PHOTO_ID)
    await technician_client.push_mutations(delete)

    response = await technician_client.upload_photo(work_order, id=PHOTO_ID)

    assert response.status_code == 201
    assert await list_photos(technician_client, work_order) == []


async def test_technician_cannot_delete_the_photo_of_another_user(
    coordinator_client, technician_client, work_order
):
    await coordinator_client.upload_photo(work_order, id=PHOTO_ID)

    response = await technician_client.delete(f"/photos/{PHOTO_ID}")

    assert get_error(response) == (403, "not_record_owner")


async def test_full_disk_returns_503_and_adds_no_row(technician_client, work_order, media_storage):
    media_storage.write_error = OSError(errno.ENOSPC, "No space left on device")

    response = await technician_client.upload_photo(work_order)

    assert get_error(response) == (503, "media_storage_unavailable")
    assert await list_photos(technician_client, work_order) == []


async def test_full_temporary_directory_returns_503(technician_client, work_order, monkeypatch):
    disk_error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("tempfile.TemporaryFile", Mock(side_effect=disk_error))

    response = await technician_client.upload_photo(work_order, content=bytes(MAX_PHOTO_BYTES))

    assert get_error(response) == (503, "media_storage_unavailable")


async def test_full_disk_is_logged(technician_client, work_order, media_storage, caplog):
    media_storage.write_error = OSError(errno.ENOSPC, "No space left on device")

    await technician_client.upload_photo(work_order)

    assert "No space left on device" in caplog.text


async def test_retry_succeeds_once_the_disk_has_space(technician_client, work_order, media_storage):
    headers = {"Idempotency-Key": generate_id()}
    media_storage.write_error = OSError(errno.ENOSPC, "No space left on device")
    await technician_client.upload_photo(work_order, id=PHOTO_ID, headers=headers)
    media_storage.write_error = None

    await technician_client.upload_photo(work_order, id=PHOTO_ID, headers=headers)

    assert (await technician_client.get(f"/photos/{PHOTO_ID}/content")).status_code == 200
