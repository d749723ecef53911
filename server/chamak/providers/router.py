from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.context import AsAdmin, AsProvider
from chamak.core.pagination import Page
from chamak.providers import applications, directory, review
from chamak.providers.models import ProviderProfile
from chamak.providers.schemas import (
    ProviderApplication,
    ProviderCounts,
    ProviderDetail,
    ProviderListItem,
    ProviderProfileLookup,
    ProviderProfileResponse,
    ProviderQuery,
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


@router.get("/admin/providers")
async def list_providers(
    context: AsAdmin, query: Annotated[ProviderQuery, Query()]
) -> Page[ProviderListItem]:
    return await directory.list_providers(context, query)


@router.get("/admin/provider-counts")
async def get_provider_counts(context: AsAdmin) -> ProviderCounts:
    return await directory.get_provider_counts(context)


@router.get("/admin/providers/{user_id}")
async def get_provider(context: AsAdmin, user_id: UUID) -> ProviderDetail:
    return await directory.get_provider_detail(context, user_id)


@router.post("/admin/providers/{user_id}/approve")
async def approve_provider(
    context: AsAdmin, user_id: UUID, body: ReviewRequest | None = None
) -> ProviderProfileResponse:
    profile = await review.approve_provider(context, user_id, body or ReviewRequest())
    return ProviderProfileResponse.model_validate(profile)


@router.post("/admin/providers/{user_id}/reject")
async def reject_provider(
    context: AsAdmin, user_id: UUID, body: ReviewRequest
) -> ProviderProfileResponse:
    profile = await review.reject_provider(context, user_id, body)
    return ProviderProfileResponse.model_validate(profile)


@router.post("/admin/providers/{user_id}/decline-changes")
async def decline_provider_changes(
    context: AsAdmin, user_id: UUID, body: ReviewRequest
) -> ProviderProfileResponse:
    profile = await review.decline_changes(context, user_id, body)
    return ProviderProfileResponse.model_validate(profile)
