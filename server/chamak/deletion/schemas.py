from datetime import date, datetime
from uuid import UUID

from chamak.accounts.models import Role
from chamak.core.schemas import ApiModel


class DeletionEffects(ApiModel):
    """What a deletion request would do if the caller made it now."""

    cancelled_booking_count: int
    returned_job_count: int
    purge_date: date
    is_last_admin: bool


class DeletionReceipt(ApiModel):
    purge_date: date


class DeletionRequest(ApiModel):
    user_id: UUID
    email: str
    role: Role
    requested_at: datetime
    purge_date: date
