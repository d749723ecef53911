import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.accounts.models import Role
from chamak.catalogue.models import ServiceKind, ServiceTerms
from chamak.core.database import Base
from chamak.core.idempotency import ClientCreated
from chamak.core.states import State
from chamak.sites.models import CAPACITY_TYPE


class Slot(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class BookingEventType(StrEnum):
    REQUESTED = "requested"
    ASSIGNED = "assigned"
    DECLINED = "declined"
    UNASSIGNED = "unassigned"
    STARTED = "started"
    INCIDENT = "incident"
    START_REVERTED = "start_reverted"
    COMPLETED = "completed"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"
    RATED = "rated"
    ESCALATION_RESOLVED = "escalation_resolved"


ACTIVE_STATUSES = (BookingStatus.REQUESTED, BookingStatus.ASSIGNED, BookingStatus.IN_PROGRESS)
ACTIVE_CONDITION = text("status IN ('requested', 'assigned', 'in_progress')")
NOT_CANCELLED_CONDITION = text("status <> 'cancelled'")
UNIQUE_SLOT_INDEX = "uq_bookings_site_slot"


class Booking(ClientCreated, ServiceTerms, Base):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(
            UNIQUE_SLOT_INDEX,
            "site_id",
            "date",
            "slot",
            unique=True,
            postgresql_where=NOT_CANCELLED_CONDITION,
        ),
        Index(None, "customer_id", "date", "number"),
        Index(None, "provider_id", "date", "number"),
        Index(None, "site_id", "date", "number"),
        Index(None, "date", "number"),
        Index(
            "ix_bookings_demand",
            "pincode",
            postgresql_include=["state", "date"],
            postgresql_where=text("status = 'requested'"),
        ),
        Index(
            "ix_bookings_customer_active",
            "customer_id",
            "date",
            "number",
            postgresql_where=ACTIVE_CONDITION,
        ),
        Index(
            "ix_bookings_site_active",
            "site_id",
            "service_kind",
            "date",
            postgresql_include=["customer_id", "status"],
            postgresql_where=ACTIVE_CONDITION,
        ),
        Index(
            "ix_bookings_provider_active",
            "provider_id",
            "date",
            "number",
            postgresql_where=ACTIVE_CONDITION,
        ),
    )

    # The source of the booking's reference; see references.py.
    number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    slot: Mapped[Slot]
    status: Mapped[BookingStatus]
    scope_accepted: Mapped[bool]
    cancel_reason: Mapped[str | None]
    created_at: Mapped[dt.datetime]

    # Maintained by `apply_transition`, and read by the admin's queue.
    assigned_at: Mapped[dt.datetime | None]
    started_at: Mapped[dt.datetime | None]
    provider_opened_at: Mapped[dt.datetime | None]
    has_open_incident: Mapped[bool] = mapped_column(server_default=text("false"))
    resolved_escalations: Mapped[list[str]] = mapped_column(server_default=text("'{}'"))

    # Frozen at confirmation, with the ServiceTerms columns.
    service_name: Mapped[str]
    service_name_hi: Mapped[str | None]
    service_kind: Mapped[ServiceKind]
    capacity_kw: Mapped[Decimal] = mapped_column(CAPACITY_TYPE)
    billed_kw: Mapped[int]
    subtotal: Mapped[int] = mapped_column(BigInteger)
    gst: Mapped[int] = mapped_column(BigInteger)
    total: Mapped[int] = mapped_column(BigInteger)

    # Updated with the site while the booking is active, and frozen afterwards.
    site_name: Mapped[str]
    address: Mapped[str]
    pincode: Mapped[str]
    state: Mapped[State]
    billing_name: Mapped[str | None]
    gstin: Mapped[str | None]


# The statuses are literals, because a prepared statement cannot match a partial index by parameter.
IS_ACTIVE = Booking.status.in_([literal_column(f"'{status}'") for status in ACTIVE_STATUSES])


class BookingEvent(Base):
    __tablename__ = "booking_events"
    __table_args__ = (
        Index(
            "ix_booking_events_provider_reasons",
            "provider_id",
            postgresql_where=text("reason IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    type: Mapped[BookingEventType]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    actor_role: Mapped[Role]
    # The provider who held the job when the event happened, or who received it by this event.
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    created_at: Mapped[dt.datetime]
