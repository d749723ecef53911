"""The engines that turn a question and its matching passages into a reply."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import BaseModel, Field, ValidationError

from chamak.assistant.models import ChatRole
from chamak.core.errors import UnavailableError
from chamak.core.messages import Language, translate_message
from chamak.core.settings import Settings

logger = logging.getLogger(__name__)

# Shorter than the app's 15 s request timeout, so that the app receives the 503.
MODEL_TIMEOUT_SECONDS = 12.0
MAX_REPLY_LENGTH = 4000
LANGUAGE_NAMES = {Language.EN: "English", Language.HI: "Hindi, in Devanagari"}

SYSTEM_PROMPT = """\
You are the assistant of Chamak, an app for booking solar panel cleaning and maintenance in India.
Reply in {language}, in at most 120 words of plain text.
Use only the facts below. If they do not answer the question, or it is about another subject, say
that you do not know and suggest "Talk to support". Never invent a price, a date or a policy.
Never advise touching or washing damaged panels or wiring. You cannot see or change bookings.

Prices:
{prices}

{passages}"""


@dataclass(frozen=True)
class Passage:
    title: str
    text: str


@dataclass(frozen=True)
class Question:
    text: str
    language: Language
    # Best first, in `language`.
    passages: Sequence[Passage]
    prices: str
    # Oldest first.
    history: Sequence[tuple[ChatRole, str]]


@dataclass(frozen=True)
class Reply:
    text: str
    source: str | None = None


class AssistantEngine(Protocol):
    async def answer_question(self, question: Question) -> Reply:
        """Raises UnavailableError when no reply can be produced."""


class SearchEngine:
    """Replies with the best passage, word for word."""

    async def answer_question(self, question: Question) -> Reply:
        if not question.passages:
            return Reply(translate_message("assistant_declined", question.language))
        return Reply(question.passages[0].text, question.passages[0].title)


class CompletionMessage(BaseModel):
    content: str = Field(pattern=r"[^\s\x00]")


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def build_model_messages(question: Question) -> list[dict[str, str]]:
    system_prompt = SYSTEM_PROMPT.format(
        language=LANGUAGE_NAMES[question.language],
        prices=question.prices,
        passages="\n\n".join(f"{item.title}:\n{item.text}" for item in question.passages),
    )
    turns = [("system", system_prompt), *question.history, (ChatRole.USER, question.text)]
    return [{"role": role, "content": content} for role, content in turns]


class LanguageModelEngine:
    """Asks the operator's own model, over the OpenAI-compatible chat API."""

    def __init__(self, settings: Settings, timeout_seconds: float = MODEL_TIMEOUT_SECONDS) -> None:
        self.url = f"{str(settings.assistant_url).rstrip('/')}/chat/completions"
        self.model = settings.assistant_model
        api_key = settings.assistant_api_key.get_secret_value()
        self.headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self.timeout_seconds = timeout_seconds
        # Loading the certificates blocks, so it happens here and not in a request.
        self.ssl_context = httpx.create_ssl_context()

    async def request_completion(self, question: Question) -> Completion:
        body = {"model": self.model, "messages": build_model_messages(question)}
        # httpx's own timeout applies to each read, so a slow response could outlast it.
        async with (
            asyncio.timeout(self.timeout_seconds),
            httpx.AsyncClient(verify=self.ssl_context, timeout=None) as client,
        ):
            response = await client.post(self.url, json=body, headers=self.headers)
        return Completion.model_validate_json(response.raise_for_status().content)

    async def answer_question(self, question: Question) -> Reply:
        try:
            completion = await self.request_completion(question)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The error's text can quote the chat or the URL's credentials.
            logger.error("The model at ASSISTANT_URL failed with %s", type(error).__name__)
            raise UnavailableError("assistant_unavailable") from None
        text = completion.choices[0].message.content.replace("\x00", "").strip()
        source = question.passages[0].title if question.passages else None
        return Reply(text[:MAX_REPLY_LENGTH], source)


def create_assistant_engine(settings: Settings) -> AssistantEngine:
    return LanguageModelEngine(settings) if settings.assistant_url else SearchEngine()
