from datetime import date, datetime
from uuid import UUID

from chamak.catalogue.models import ServiceKind
from chamak.core.schemas import ApiModel


class ReminderResponse(ApiModel):
    id: UUID
    site_id: UUID
    site_name: str
    service_kind: ServiceKind
    due_date: date
    # The date of the site's earliest active booking of this kind.
    booked_date: date | None


class ScheduledPush(ApiModel):
    push_id: str
    # None when the push covers several sites.
    site_id: UUID | None
    title: str
    body: str
    fire_at: datetime
