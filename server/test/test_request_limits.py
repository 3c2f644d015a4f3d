import pytest

from app import limits
from test.support.builders import build_mutation, generate_id
from test.support.responses import get_error, list_status_codes

CHUNK_BYTES = 64 * 1024
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=b"
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class StreamedBody:
    """A request body that counts the bytes that the server reads."""

    def __init__(self, size_bytes):
        self.size_bytes = size_bytes
        self.read_bytes = 0

    async def __aiter__(self):
        while self.read_bytes < self.size_bytes:
            prefix = b"" if self.read_bytes else FILE_PART_HEADER
            self.read_bytes += CHUNK_BYTES
            yield prefix.ljust(CHUNK_BYTES)


parametrize_routes = pytest.mark.parametrize(
    ("path", "content_type", "max_bytes"),
    [
        ("/sync/push", JSON_TYPE, limits.MAX_JSON_BODY_BYTES),
        ("/photos", MULTIPART_TYPE, limits.MAX_PHOTO_BYTES),
    ],
)


@parametrize_routes
async def test_oversized_content_length_is_refused_before_the_body(
    coordinator_client, path, content_type, max_bytes
):
    body = StreamedBody(2 * max_bytes)
    headers = {"Content-Type": content_type, "Content-Length": str(body.size_bytes)}

    response = await coordinator_client.post(path, content=body, headers=headers)

    assert get_error(response) == (413, "content_too_large")
    assert body.read_bytes == 0


@parametrize_routes
async def test_chunked_body_is_refused_at_the_limit(
    coordinator_client, path, content_type, max_bytes
):
    body = StreamedBody(2 * max_bytes)
    headers = {"Content-Type": content_type}

    response = await coordinator_client.post(path, content=body, headers=headers)

    assert get_error(response) == (413, "content_too_large")
    assert body.read_bytes <= max_bytes + 2 * CHUNK_BYTES


@parametrize_routes
async def test_revoked_token_gets_401_before_the_body(
    coordinator_client, path, content_type, max_bytes
):
    await coordinator_client.post("/auth/sign-out")
    body = StreamedBody(max_bytes)
    headers = {"Content-Type": content_type, "Content-Length": str(body.size_bytes)}

    response = await coordinator_client.post(path, content=body, headers=headers)

    assert get_error(response) == (401, "invalid_token")
    assert body.read_bytes == 0


@parametrize_routes
async def test_anonymous_chunked_body_gets_401_after_one_chunk(
    anonymous_client, path, content_type, max_bytes
):
    body = StreamedBody(max_bytes)
    headers = {"Content-Type": content_type}

    response = await anonymous_client.post(path, content=body, headers=headers)

    assert get_error(response) == (401, "invalid_token")
    assert body.read_bytes == CHUNK_BYTES


@pytest.mark.parametrize(
    ("depth", "expected_code"), [(100, "invalid_input"), (500_000, "nesting_too_deep")]
)
async def test_nested_json_returns_422(coordinator_client, depth, expected_code):
    content = f'{{"knownVersions": {"[" * depth}{"]" * depth}}}'

    response = await coordinator_client.post(
        "/sync/pull", content=content, headers={"Content-Type": JSON_TYPE}
    )

    assert get_error(response) == (422, expected_code)


async def test_push_of_200_mutations_is_applied(technician_client, work_order):
    mutations = [build_mutation("workOrder.start", work_order) for _ in range(200)]

    assert list_status_codes(await technician_client.push_mutations(*mutations)) == [200] * 200


@pytest.mark.parametrize(
    ("path", "field", "max_count"),
    [
        ("/sync/push", "mutations", limits.MAX_PUSH_MUTATION_COUNT),
        ("/sync/pull", "requestedWorkOrderIds", limits.MAX_PULL_ID_COUNT),
    ],
)
async def test_oversized_batch_names_its_limit(coordinator_client, path, field, max_count):
    response = await coordinator_client.post(path, json={field: [generate_id()] * (max_count + 1)})

    assert response.status_code == 422
    assert f"at most {max_count} items" in response.json()["message"]
