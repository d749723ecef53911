"""The assistant's stand-in, which `PUT /dev/assistant` switches between engines."""

from typing import Literal

from chamak.assistant.engines import AssistantEngine, Question, Reply, SearchEngine
from chamak.core.errors import UnavailableError

AssistantMode = Literal["search", "canned", "failing"]


class CannedEngine:
    async def answer_question(self, question: Question) -> Reply:
        return Reply("Wash your panels in the early morning, with soft water and a soft brush.")


class FailingEngine:
    async def answer_question(self, question: Question) -> Reply:
        raise UnavailableError("assistant_unavailable")


ENGINES_BY_MODE: dict[AssistantMode, AssistantEngine] = {
    "search": SearchEngine(),
    "canned": CannedEngine(),
    "failing": FailingEngine(),
}


class SwitchableAssistant:
    def __init__(self, engine: AssistantEngine = ENGINES_BY_MODE["search"]) -> None:
        self.engine = engine

    async def answer_question(self, question: Question) -> Reply:
        return await self.engine.answer_question(question)
