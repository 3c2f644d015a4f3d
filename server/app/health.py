from typing import Literal

from fastapi import APIRouter

from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()
