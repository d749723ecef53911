"""Who hears about a provider's application and the decision on it."""

from chamak.context import UserContext
from chamak.emails.models import EmailType
from chamak.emails.queue import queue_email
from chamak.live.events import publish_change
from chamak.notifications.models import NotificationType
from chamak.notifications.service import create_notification, notify_admins
from chamak.providers.models import ProviderProfile, ProviderStatus


async def publish_profile_change(context: UserContext, profile: ProviderProfile) -> None:
    """The status and the pincodes decide which jobs a provider sees and can be assigned."""
    await publish_change(
        context, ["bookings", "providers"], user_ids=[profile.user_id], to_admins=True
    )


def describe_review(profile: ProviderProfile) -> tuple[object, ...] | None:
    """Return what an admin has to check, or None when no review is open."""
    if profile.status is ProviderStatus.PENDING:
        return profile.business_name, profile.id_document_id
    if profile.has_pending_changes:
        return profile.pending_business_name, profile.pending_id_document_id
    return None


async def announce_application(
    context: UserContext, profile: ProviderProfile, previous_review: tuple[object, ...] | None
) -> None:
    """A retry, or an edit of the pincodes alone, does not notify the admins again."""
    if describe_review(profile) not in (None, previous_review):
        await notify_admins(
            context,
            NotificationType.APPLICATION_SUBMITTED,
            profile.user_id,
            business=profile.business_name,
        )
    await publish_profile_change(context, profile)


async def announce_decision(
    context: UserContext, profile: ProviderProfile, *, is_approved: bool
) -> None:
    notification_type, email_type = (
        (NotificationType.APPLICATION_APPROVED, EmailType.APPLICATION_APPROVED)
        if is_approved
        else (NotificationType.APPLICATION_REJECTED, EmailType.APPLICATION_REJECTED)
    )
    user_id = profile.user_id
    params = {"business": profile.business_name, "note": profile.review_note}
    await create_notification(context, user_id, notification_type, user_id, **params)
    await queue_email(context, user_id, email_type, None, **params)
    await publish_profile_change(context, profile)
