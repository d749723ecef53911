from enum import StrEnum
from typing import Literal

from chamak.bookings.schemas import BookingListItem
from chamak.core.fields import OptionalMediumText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel
from chamak.reports.schemas import RatingResponse


class JobQuery(PageQuery):
    period: Literal["upcoming", "completed"] = "upcoming"


class JobListItem(BookingListItem):
    rating: RatingResponse | None


class JobCounts(ApiModel):
    """Counts of active jobs. `weekCount` covers today and the next six days."""

    today_count: int
    week_count: int


class IncidentReason(StrEnum):
    RAIN = "rain"
    NO_ACCESS = "no_access"
    NO_WATER = "no_water"
    UNSAFE_ROOF = "unsafe_roof"
    OTHER = "other"


class IncidentCreate(ApiModel):
    reason: IncidentReason
    note: OptionalMediumText = None
