from httpx2 import ASGITransport, AsyncClient

from test.support.builders import build_image, build_patch, generate_id
from test.support.fakes import START_TIME

NETWORK_TIMEOUT_SECONDS = 30


class BaseClient(AsyncClient):
    """An HTTP client with shortcuts for the requests that many tests arrange with."""

    def __init__(self, *, token, **options):
        super().__init__(headers={"Authorization": f"Bearer {token}"} if token else {}, **options)
        self.token = token

    async def get_json(self, path, **params):
        response = await self.get(path, params=params or None)
        return response.raise_for_status().json()

    async def post_json(self, path, body=None):
        response = await self.post(path, json=body)
        assert response.is_success, response.text
        return response.json()

    async def get_snapshot(self, work_order):
        return await self.get_json(f"/work-orders/{work_order['id']}")

    async def push_mutations(self, *mutations):
        return (await self.post_json("/sync/push", {"mutations": mutations}))["results"]

    async def pull_changes(self, **body):
        return await self.post_json("/sync/pull", body)

    async def patch_site_data(self, work_order, edited_at=START_TIME, **values):
        path = f"/work-orders/{work_order['id']}/site-data"
        return await self.patch(path, json=build_patch(edited_at, **values))

    async def upload_photo(self, work_order, *, content=None, headers=None, **fields):
        form = {
            "id": generate_id(),
            "workOrderId": work_order["id"],
            "takenAt": START_TIME.isoformat(),
            **fields,
        }
        file = ("photo.jpg", build_image() if content is None else content, "image/jpeg")
        return await self.post("/photos", data=form, files={"file": file}, headers=headers)


class ApiClient(BaseClient):
    """A client of an in-process application."""

    def __init__(self, app, *, token=None, user=None, raise_app_exceptions=True):
        transport = ASGITransport(app, raise_app_exceptions=raise_app_exceptions)
        super().__init__(token=token, transport=transport, base_url="http://testserver")
        self.user_id = str(user.id) if user else None
        self.branch_id = str(user.branch_id) if user else None
        self.email = user.email if user else None


class NetworkClient(BaseClient):
    """A client of an API process. It ignores proxy variables, so requests stay on loopback."""

    def __init__(self, base_url, *, token):
        super().__init__(
            token=token, base_url=base_url, timeout=NETWORK_TIMEOUT_SECONDS, trust_env=False
        )
