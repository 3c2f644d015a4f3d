from test.support.builders import build_patch, generate_id
from test.support.fakes import START_TIME

RECORD_DEFAULTS = {
    "points": {"x": 0.5, "y": 0.5},
    "pest-entries": {"species": "Rice weevil", "level": 3},
    "readings": {
        "source": "manual",
        "instrument": "Detector tube",
        "mode": "instant",
        "quantity": "PH3",
        "unit": "ppm",
        "value": 0.1,
    },
    "treatment-runs": {},
    "product-applications": {"amount": 3.5, "unit": "kg"},
}


class OrderClient:
    """One user's requests for one work order. `collection` is a path segment, such as points."""

    def __init__(self, client, work_order):
        self.client = client
        self.work_order = work_order
        self.path = f"/work-orders/{work_order['id']}"

    async def get_snapshot(self):
        return await self.client.get_snapshot(self.work_order)

    async def post_record(self, collection, **fields):
        body = {"id": generate_id(), **RECORD_DEFAULTS[collection], **fields}
        return await self.client.post(f"{self.path}/{collection}", json=body)

    async def create_record(self, collection, **fields):
        """Return the id of a record whose creation must succeed."""
        response = await self.post_record(collection, **fields)
        assert response.is_success, response.text
        return response.json()["id"]

    async def patch_record(self, collection, record_id, edited_at=START_TIME, **values):
        path = f"{self.path}/{collection}/{record_id}"
        return await self.client.patch(path, json=build_patch(edited_at, **values))

    async def delete_record(self, collection, record_id):
        return await self.client.delete(f"{self.path}/{collection}/{record_id}")

    async def patch_plan(self, **values):
        return await self.client.patch(f"{self.path}/plan", json=build_patch(**values))

    async def post_command(self, command, edited_at=None):
        headers = {"X-Edited-At": edited_at.isoformat()} if edited_at else None
        return await self.client.post(f"{self.path}/{command}", headers=headers)
