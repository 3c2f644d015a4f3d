from dataclasses import dataclass, field
from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image

from app.photos.mutations import CreatePhoto
from app.photos.schemas import PhotoCreate
from app.photos.service import store_upload
from dev.demo.branch import DemoBranch
from dev.demo.equipment import get_device_id
from dev.demo.photos import encode_photo

PLAN_MARGIN_M = 1


@dataclass(frozen=True)
class DemoPoint:
    label: str
    position_m: tuple[float, float]
    species: str | None = None
    level: int = 0
    note: str = ""


@dataclass
class SiteVisit:
    """The technician's edits of one work order. Each is made at `now`."""

    branch: DemoBranch
    work_order_id: UUID
    now: datetime
    point_ids: list[UUID] = field(default_factory=list)

    def advance_time(self, **duration: float) -> None:
        self.now += timedelta(**duration)

    async def push_edit(self, type: str, **fields: object) -> None:
        await self.branch.push_edit(
            self.branch.technician, self.now, type, work_order_id=self.work_order_id, **fields
        )

    async def push_create(self, type: str, **values: object) -> UUID:
        record_id = uuid4()
        await self.push_edit(type, record_id=record_id, payload={"id": record_id, **values})
        return record_id

    async def push_patch(self, type: str, record_id: UUID | None = None, **values: object) -> None:
        patch = {name: {"value": value, "edited_at": self.now} for name, value in values.items()}
        await self.push_edit(type, record_id=record_id, payload=patch)

    async def add_plan(self, outline_m: list[tuple[float, float]], points: list[DemoPoint]) -> None:
        width_m = max(x for x, _ in outline_m) + 2 * PLAN_MARGIN_M
        height_m = max(y for _, y in outline_m) + 2 * PLAN_MARGIN_M

        def normalize_position(x_m: float, y_m: float) -> dict[str, float]:
            return {"x": (x_m + PLAN_MARGIN_M) / width_m, "y": (y_m + PLAN_MARGIN_M) / height_m}

        outline = [normalize_position(*vertex) for vertex in outline_m]
        await self.push_patch("plan.update", width_m=width_m, height_m=height_m, outline=outline)
        for order, point in enumerate(points, start=1):
            position = normalize_position(*point.position_m)
            point_id = await self.push_create(
                "point.create", label=point.label, order=order, **position
            )
            self.point_ids.append(point_id)
            if point.species:
                await self.push_create(
                    "pestEntry.create",
                    point_id=point_id,
                    species=point.species,
                    level=point.level,
                    note=point.note,
                )

    async def add_readings(
        self, serial: str, quantity: str, unit: str, values: list[float]
    ) -> None:
        """Add one stabilized reading per point, in the order of the points."""
        for point_id, value in zip(self.point_ids, values, strict=True):
            await self.push_create(
                "reading.create",
                point_id=point_id,
                device_id=get_device_id(self.branch, serial),
                mode="stabilized",
                quantity=quantity,
                unit=unit,
                value=value,
            )

    async def add_photo(self, image: Image.Image, caption: str) -> None:
        user = self.branch.technician
        context = self.branch.build_context(user, self.now)
        body = PhotoCreate(
            id=uuid4(), work_order_id=self.work_order_id, caption=caption, taken_at=self.now
        )
        file = BytesIO(encode_photo(image))
        photo = await store_upload(
            context, body=body, file=file, media_storage=self.branch.media_storage
        )
        mutation = CreatePhoto(
            mutation_id=uuid4(),
            work_order_id=self.work_order_id,
            record_id=photo.id,
            edited_at=self.now,
            payload=photo,
        )
        await self.branch.commit_mutation(user, mutation)
