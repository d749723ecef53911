from datetime import datetime
from uuid import UUID

from chamak.assistant.models import ChatRole
from chamak.core.fields import MediumText
from chamak.core.schemas import ApiModel, CreateRequest


class QuestionCreate(CreateRequest):
    text: MediumText


class ChatMessageResponse(ApiModel):
    id: UUID
    role: ChatRole
    body: str
    source: str | None
    created_at: datetime


class AssistantResponse(ApiModel):
    reply: str
    source: str | None
    # The stored answer and question, newest first.
    messages: list[ChatMessageResponse]
    remaining_question_count: int
