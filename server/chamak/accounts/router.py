from fastapi import APIRouter, Request

from chamak.accounts import service
from chamak.accounts.schemas import SessionResponse, SignInRequest, UserResponse, UserUpdate
from chamak.context import AsAnyone, AsUser

router = APIRouter(tags=["accounts"])


@router.post("/auth/google")
async def create_session(
    context: AsAnyone, request: Request, body: SignInRequest
) -> SessionResponse:
    ip_address = request.client.host if request.client else "unknown"
    max_per_minute = context.runtime.settings.max_sign_ins_per_minute
    context.runtime.rate_limiter.count_request(f"sign-in:{ip_address}", max_per_minute)
    return await service.sign_in_user(context, body.id_token)


@router.post("/auth/refresh")
async def refresh_session(context: AsUser) -> SessionResponse:
    return service.create_session(context, await service.get_current_user(context))


@router.get("/me")
async def get_current_user(context: AsUser) -> UserResponse:
    return UserResponse.model_validate(await service.get_current_user(context))


@router.patch("/me")
async def update_current_user(context: AsUser, body: UserUpdate) -> UserResponse:
    return UserResponse.model_validate(await service.update_current_user(context, body))
