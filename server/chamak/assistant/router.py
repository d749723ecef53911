from typing import Annotated

from fastapi import APIRouter, Query

from chamak.assistant import history, service
from chamak.assistant.schemas import AssistantResponse, ChatMessageResponse, QuestionCreate
from chamak.context import AsCustomer
from chamak.core.pagination import Page, PageQuery

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def ask_assistant(context: AsCustomer, body: QuestionCreate) -> AssistantResponse:
    return await service.answer_question(context, body)


@router.get("/assistant/messages")
async def list_chat_messages(
    context: AsCustomer, query: Annotated[PageQuery, Query()]
) -> Page[ChatMessageResponse]:
    return await history.list_chat_messages(context, query)
