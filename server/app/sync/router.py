from fastapi import APIRouter

from app.dependencies import UserContext
from app.sync import pull, push
from app.sync.schemas import PullRequest, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_mutations(body: PushRequest, context: UserContext) -> PushResponse:
    return PushResponse(results=await push.push_mutations(context, entries=body.mutations))


@router.post("/pull")
async def pull_changes(body: PullRequest, context: UserContext) -> PullResponse:
    await pull.record_sync_time(context)
    await context.session.commit()
    return await pull.pull_changes(context, body=body)
