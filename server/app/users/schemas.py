from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from app.models import UserRole
from app.mutations.patches import FieldEdit, Patch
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


class ProfilePatch(Patch):
    """Sent only online, so the edit that arrives last wins."""

    display_name: FieldEdit[Name] | None = None


class PasswordUpdate(RequestModel):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
