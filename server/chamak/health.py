"""Probes for a load balancer."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from chamak.context import AsAnyone
from chamak.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready")
async def check_readiness(context: AsAnyone) -> HealthResponse:
    await context.db.execute(select(1))
    return HealthResponse(status="ok")
