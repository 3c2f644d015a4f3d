from pydantic import Field

from app.schemas import Notes, RequestModel


class ProblemReport(RequestModel):
    reason: Notes = Field(min_length=1)
