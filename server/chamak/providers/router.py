from uuid import UUID

from fastapi import APIRouter

from chamak.context import AsAdmin, AsProvider
from chamak.providers import applications, review
from chamak.providers.models import ProviderProfile
from chamak.providers.schemas import (
    ProviderApplication,
    ProviderProfileLookup,
    ProviderProfileResponse,
    ReviewRequest,
)

router = APIRouter(tags=["providers"])


@router.get("/me/provider-profile")
async def get_provider_profile(context: AsProvider) -> ProviderProfileLookup:
    profile = await context.db.get(ProviderProfile, context.user_id)
    return ProviderProfileLookup.model_validate({"profile": profile})


@router.put("/me/provider-profile")
async def save_provider_profile(
    context: AsProvider, body: ProviderApplication
) -> ProviderProfileResponse:
    profile = await applications.save_application(context, body)
    return ProviderProfileResponse.model_validate(profile)


@router.post("/admin/providers/{user_id}/approve")
async def approve_provider(
    context: AsAdmin, user_id: UUID, body: ReviewRequest | None = None
) -> ProviderProfileResponse:
    profile = await review.approve_provider(context, user_id, body.note if body else None)
    return ProviderProfileResponse.model_validate(profile)


@router.post("/admin/providers/{user_id}/reject")
async def reject_provider(
    context: AsAdmin, user_id: UUID, body: ReviewRequest
) -> ProviderProfileResponse:
    profile = await review.reject_provider(context, user_id, body.note)
    return ProviderProfileResponse.model_validate(profile)
