"""The engine for a self-hosted server that speaks the chat-completions protocol."""

from collections.abc import AsyncGenerator, Iterator
from contextlib import contextmanager
from json import JSONDecodeError

from openai import AsyncOpenAI, OpenAIError

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.context import CoachContext
from emberday.coach.engine import DEADLINE_SECONDS, CoachEngineError, ReplyPart
from emberday.coach.model.prompt import build_chat_messages, build_report_messages
from emberday.coach.model.tool_calls import assemble_tool_calls
from emberday.coach.model.tools import TOOLS, build_actions

MAX_TOKEN_COUNT = 600


class ModelEngine:
    def __init__(self, base_url: str, model_name: str, api_key: str) -> None:
        self._client = AsyncOpenAI(
            base_url=base_url, api_key=api_key, timeout=DEADLINE_SECONDS, max_retries=0
        )
        self._model_name = model_name

    async def stream_reply(self, context: CoachContext, text: str) -> AsyncGenerator[ReplyPart]:
        fragments = []
        finish_reason = None
        with _convert_client_errors():
            stream = await self._client.chat.completions.create(
                model=self._model_name,
                messages=build_chat_messages(context, text),
                tools=TOOLS,
                max_tokens=MAX_TOKEN_COUNT,
                stream=True,
            )
            async with stream:
                async for chunk in stream:
                    for choice in chunk.choices or []:
                        if choice.delta.content:
                            yield _remove_nul(choice.delta.content)
                        if choice.delta.tool_calls:
                            fragments.extend(choice.delta.tool_calls)
                        finish_reason = choice.finish_reason or finish_reason
        if finish_reason is None:
            raise CoachEngineError("The stream ended without a finish reason.")
        calls = assemble_tool_calls(fragments)
        complete_calls = calls[:-1] if finish_reason == "length" else calls
        for action in build_actions(context, complete_calls):
            yield action

    async def word_report(self, draft: str, personality: CoachPersonality) -> str:
        with _convert_client_errors():
            completion = await self._client.chat.completions.create(
                model=self._model_name,
                messages=build_report_messages(draft, personality),
                max_tokens=MAX_TOKEN_COUNT,
            )
        for choice in completion.choices or []:
            report = _remove_nul(choice.message.content or "").strip()
            if report and choice.finish_reason == "stop":
                return report
        raise CoachEngineError("The report is empty or truncated.")


@contextmanager
def _convert_client_errors() -> Iterator[None]:
    try:
        yield
    except (OpenAIError, JSONDecodeError) as error:
        # The error's own message can quote the prompt.
        raise CoachEngineError(f"The model request raised {type(error).__name__}.") from None


def _remove_nul(text: str) -> str:
    """PostgreSQL cannot store U+0000."""
    return text.replace("\x00", "")
