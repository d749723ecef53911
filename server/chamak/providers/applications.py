"""A provider's own application and profile."""

from chamak.accounts.models import User
from chamak.context import UserContext
from chamak.notifications.provider_events import announce_application, describe_review
from chamak.providers.models import ProviderProfile, ProviderStatus
from chamak.providers.schemas import ProviderApplication
from chamak.uploads.models import UploadPurpose
from chamak.uploads.service import attach_uploads, detach_uploads


def propose_changes(
    context: UserContext, profile: ProviderProfile, body: ProviderApplication
) -> None:
    """Hold a verified provider's new name or ID document for review."""
    is_renamed = body.business_name != profile.business_name
    has_new_document = body.id_document_id != profile.id_document_id
    profile.pending_business_name = body.business_name if is_renamed else None
    profile.pending_id_document_id = body.id_document_id if has_new_document else None
    if profile.has_pending_changes:
        profile.submitted_at = context.now
        profile.review_note = None


def submit_for_review(
    context: UserContext, profile: ProviderProfile, body: ProviderApplication
) -> None:
    profile.business_name = body.business_name
    profile.id_document_id = body.id_document_id
    profile.status = ProviderStatus.PENDING
    profile.review_note = None
    profile.submitted_at = context.now


async def save_application(context: UserContext, body: ProviderApplication) -> ProviderProfile:
    # The user row is locked because a first application has no profile row to lock.
    await context.db.get_one(User, context.user_id, with_for_update={"key_share": True})
    stored_profile = await context.db.get(
        ProviderProfile, context.user_id, with_for_update={"key_share": True}
    )
    profile = stored_profile or ProviderProfile(user_id=context.user_id)
    previous_document_ids = profile.document_ids
    previous_review = describe_review(profile)
    if body.id_document_id not in previous_document_ids:
        await attach_uploads(
            context, [body.id_document_id], UploadPurpose.ID_DOCUMENT, field="idDocumentId"
        )
    profile.pincodes = body.pincodes
    profile.experience_years = body.experience_years
    if profile.status is ProviderStatus.VERIFIED:
        propose_changes(context, profile, body)
    else:
        submit_for_review(context, profile, body)
    context.db.add(profile)
    await context.db.flush()
    await detach_uploads(context, previous_document_ids - profile.document_ids)
    await announce_application(context, profile, previous_review)
    return profile
