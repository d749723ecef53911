from datetime import date

from chamak.catalogue.models import ServiceKind
from chamak.core.schemas import ApiModel
from chamak.core.states import State


class SetupStatus(ApiModel):
    has_business: bool
    active_service_kinds: list[ServiceKind]
    has_provider: bool
    is_complete: bool


class WeekTotals(ApiModel):
    """Totals by visit date. `revenue` sums the completed bookings' subtotals, before GST."""

    start_date: date
    booking_count: int
    completed_count: int
    revenue: int


class Overview(ApiModel):
    weeks: list[WeekTotals]


class CoverageGap(ApiModel):
    pincode: str
    state: State
    booking_count: int
    earliest_date: date
