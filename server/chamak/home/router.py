from fastapi import APIRouter

from chamak.context import AsCustomer
from chamak.home import service
from chamak.home.schemas import HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(context: AsCustomer) -> HomeResponse:
    return await service.get_home(context)
