"""Answers a question and stores the exchange."""

from dataclasses import replace

from sqlalchemy import select
from starlette.concurrency import run_in_threadpool

from chamak.assistant.engines import Passage, Question, Reply
from chamak.assistant.facts import Facts, load_facts
from chamak.assistant.history import list_recent_messages
from chamak.assistant.knowledge import SAFETY_ANSWER, is_safety_question
from chamak.assistant.lexicon import detect_language
from chamak.assistant.models import ChatMessage, ChatRole
from chamak.assistant.quota import count_remaining_questions, reserve_question
from chamak.assistant.schemas import AssistantResponse, ChatMessageResponse, QuestionCreate
from chamak.assistant.search import get_answer_index
from chamak.context import UserContext
from chamak.core.errors import UnavailableError

HISTORY_MESSAGE_COUNT = 6
MAX_PASSAGE_COUNT = 3


def find_passages(text: str, facts: Facts) -> list[Passage]:
    matches = get_answer_index().find_matches(text, facts.tips)
    return [facts.build_passage(match.answer) for match in matches[:MAX_PASSAGE_COUNT]]


async def generate_reply(context: UserContext, text: str) -> Reply:
    """Commits before the engine runs, so that a slow model holds no connection and no lock."""
    language = detect_language(text)
    if is_safety_question(text):
        return Reply(SAFETY_ANSWER.text[language], SAFETY_ANSWER.title[language])
    facts = await load_facts(replace(context, language=language), text)
    history = await list_recent_messages(context, HISTORY_MESSAGE_COUNT)
    await context.db.commit()
    question = Question(
        text=text,
        language=language,
        passages=await run_in_threadpool(find_passages, text, facts),
        prices=facts.prices,
        history=[(message.role, message.body) for message in history],
    )
    return await context.runtime.adapters.assistant.answer_question(question)


async def store_answer(context: UserContext, question: ChatMessage) -> None:
    try:
        reply = await generate_reply(context, question.body)
    except UnavailableError:
        await context.db.delete(question)
        await context.db.commit()
        raise
    question.is_pending = False
    context.db.add(
        ChatMessage(
            user_id=context.user_id,
            role=ChatRole.ASSISTANT,
            body=reply.text,
            source=reply.source,
            question_id=question.id,
            created_at=question.created_at,
        )
    )


async def answer_question(context: UserContext, body: QuestionCreate) -> AssistantResponse:
    question = await reserve_question(context, body)
    if question.is_pending:
        await store_answer(context, question)
    select_answer = select(ChatMessage).where(ChatMessage.question_id == question.id)
    answer = (await context.db.scalars(select_answer)).one()
    return AssistantResponse(
        reply=answer.body,
        source=answer.source,
        messages=[ChatMessageResponse.model_validate(message) for message in (answer, question)],
        remaining_question_count=await count_remaining_questions(context),
    )
