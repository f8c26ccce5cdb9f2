from dataclasses import dataclass

from openai.types.chat.chat_completion_chunk import ChoiceDeltaToolCall


@dataclass
class ToolCall:
    id: str | None
    name: str = ""
    arguments: str = ""


def assemble_tool_calls(fragments: list[ChoiceDeltaToolCall]) -> list[ToolCall]:
    """Join streamed fragments. A new id starts a call: Ollama may repeat or omit `index`."""
    calls = []
    latest_call_by_index: dict[int | None, ToolCall] = {}
    for fragment in fragments:
        call = latest_call_by_index.get(fragment.index)
        if call is None or (fragment.id and fragment.id != call.id):
            call = latest_call_by_index[fragment.index] = ToolCall(fragment.id)
            calls.append(call)
        if fragment.function:
            call.name = fragment.function.name or call.name
            call.arguments += fragment.function.arguments or ""
    return calls
