"""Routes that steer the stand-ins."""

from fastapi import APIRouter, Request
from pydantic import AwareDatetime

from chamak.core.schemas import ApiModel
from chamak.scheduler import JOB_INTERVALS
from dev.assistant import ENGINES_BY_MODE, AssistantMode
from dev.fakes import FakeAdapters

router = APIRouter(prefix="/dev", include_in_schema=False)


class ClockRequest(ApiModel):
    now: AwareDatetime | None


class AssistantRequest(ApiModel):
    mode: AssistantMode


def get_fake_adapters(request: Request) -> FakeAdapters:
    adapters: FakeAdapters = request.app.state.runtime.adapters
    return adapters


@router.put("/assistant", status_code=204)
async def set_assistant_mode(request: Request, body: AssistantRequest) -> None:
    get_fake_adapters(request).assistant.engine = ENGINES_BY_MODE[body.mode]


@router.put("/clock", status_code=204)
async def set_clock(request: Request, body: ClockRequest) -> None:
    get_fake_adapters(request).clock.fixed_now = body.now


@router.get("/emails")
async def list_sent_emails(request: Request) -> list[dict[str, object]]:
    return [
        {
            "address": email.address,
            "subject": email.subject,
            "body": email.body,
            "attachments": [attachment.name for attachment in email.attachments],
        }
        for email in reversed(get_fake_adapters(request).mailer.sent_emails)
    ]


@router.post("/jobs/run", status_code=204)
async def run_jobs(request: Request) -> None:
    for job in JOB_INTERVALS:
        await job(request.app.state.runtime)
