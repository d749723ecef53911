from chamak.bookings.schemas import BookingListItem
from chamak.business.schemas import SlotHoursSettings
from chamak.content.schemas import ContentResponse
from chamak.core.schemas import ApiModel
from chamak.reminders.schemas import ReminderResponse


class SiteCounts(ApiModel):
    """The number of sites in all, and under each filter of `GET /sites`."""

    total: int
    due: int
    overdue: int
    booked: int
    issues: int


class HomeResponse(ApiModel):
    site_counts: SiteCounts
    next_booking: BookingListItem | None
    reminders: list[ReminderResponse]
    latest_tip: ContentResponse | None
    slot_hours: SlotHoursSettings
