from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.models import UserRole
from app.schemas import ApiModel, Email, Name, RequestModel


class User(ApiModel):
    id: UUID
    auth_id: UUID | None
    branch_id: UUID
    display_name: str
    email: str | None
    role: UserRole
    is_active: bool
    has_password: bool
    created_at: datetime
    erased_at: datetime | None


class TeamMember(User):
    last_synced_at: datetime | None


class UserInvite(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    email: Email
    display_name: Name
    role: UserRole = UserRole.TECHNICIAN
