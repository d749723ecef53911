"""An admin's decisions on providers."""

from uuid import UUID

from sqlalchemy import select

from chamak.bookings.models import IS_ACTIVE, Booking, BookingEventType, BookingStatus
from chamak.bookings.transitions import apply_transition
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError, NotFoundError
from chamak.notifications.provider_events import announce_decision
from chamak.providers.models import ProviderProfile, ProviderStatus
from chamak.providers.queries import IS_CURRENT_PROVIDER
from chamak.providers.schemas import ReviewedProfile, ReviewRequest
from chamak.uploads.service import detach_uploads


async def lock_profile(
    context: UserContext, user_id: UUID, expected: ReviewedProfile | None
) -> ProviderProfile:
    profile = await context.db.scalar(
        select(ProviderProfile)
        .where(ProviderProfile.user_id == user_id, IS_CURRENT_PROVIDER)
        .with_for_update(key_share=True)
    )
    if profile is None:
        raise NotFoundError("provider_not_found")
    if expected and expected != ReviewedProfile.model_validate(profile):
        raise ConflictError("provider_review_outdated")
    return profile


async def close_pending_changes(
    context: UserContext, profile: ProviderProfile, *, accept: bool
) -> None:
    previous_document_ids = profile.document_ids
    if accept:
        profile.business_name = profile.pending_business_name or profile.business_name
        profile.id_document_id = profile.pending_id_document_id or profile.id_document_id
    profile.pending_business_name = None
    profile.pending_id_document_id = None
    await detach_uploads(context, previous_document_ids - profile.document_ids)


async def unassign_provider_jobs(context: UserContext, provider_id: UUID) -> None:
    """Return the provider's `assigned` jobs to the queue."""
    bookings = await context.db.scalars(
        select(Booking)
        .where(
            Booking.provider_id == provider_id, IS_ACTIVE, Booking.status == BookingStatus.ASSIGNED
        )
        .with_for_update(key_share=True)
    )
    for booking in bookings.all():
        await apply_transition(context, booking, BookingEventType.UNASSIGNED)


def require_note(body: ReviewRequest) -> str:
    if body.note is None:
        raise InvalidInputError("review_note_required", field="note")
    return body.note


async def approve_provider(
    context: UserContext, user_id: UUID, body: ReviewRequest
) -> ProviderProfile:
    """Verify an applicant or a rejected provider, or accept a verified provider's changes."""
    profile = await lock_profile(context, user_id, body.expected)
    is_repeated = profile.status is ProviderStatus.VERIFIED and not profile.has_pending_changes
    await close_pending_changes(context, profile, accept=True)
    profile.status = ProviderStatus.VERIFIED
    profile.review_note = body.note
    if not is_repeated:
        await announce_decision(context, profile, is_approved=True)
    return profile


async def reject_provider(
    context: UserContext, user_id: UUID, body: ReviewRequest
) -> ProviderProfile:
    """Reject an application, or revoke a verified provider."""
    profile = await lock_profile(context, user_id, body.expected)
    profile.review_note = require_note(body)
    await close_pending_changes(context, profile, accept=False)
    profile.status = ProviderStatus.REJECTED
    await unassign_provider_jobs(context, user_id)
    await announce_decision(context, profile, is_approved=False)
    return profile


async def decline_changes(
    context: UserContext, user_id: UUID, body: ReviewRequest
) -> ProviderProfile:
    """Discard a new business name or ID document. The provider stays verified."""
    profile = await lock_profile(context, user_id, body.expected)
    if not profile.has_pending_changes:
        raise ConflictError("provider_has_no_changes")
    profile.review_note = require_note(body)
    await close_pending_changes(context, profile, accept=False)
    await announce_decision(context, profile, is_approved=False)
    return profile
