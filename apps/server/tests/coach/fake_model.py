"""A chat-completions server that plays back chunks, and builders for each server's dialect."""

import asyncio
import json

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, StreamingResponse


class FakeModel:
    def __init__(self):
        self.app = FastAPI()
        self.app.post("/v1/chat/completions")(self._handle_request)
        self.reset_state()

    def reset_state(self):
        self.requests = []
        self.chunks = []
        self.completion = {}
        self.status_code = 200
        self.ending = "done"

    async def _handle_request(self, request: Request):
        body = await request.json()
        self.requests.append(body)
        if self.status_code != 200 or not body.get("stream"):
            return JSONResponse(self.completion, self.status_code)
        return StreamingResponse(self._stream_chunks(), media_type="text/event-stream")

    async def _stream_chunks(self):
        for chunk in self.chunks:
            yield f"data: {json.dumps(chunk)}\n\n"
        if self.ending == "hang":
            await asyncio.Event().wait()
        if self.ending == "abort":
            raise ConnectionAbortedError
        yield "data: {\n\n" if self.ending == "invalid_json" else "data: [DONE]\n\n"


def build_chunk(finish_reason=None, **delta):
    return {"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]}


def build_fragmented_calls(calls):
    """llama.cpp and vLLM send the id and name, then the arguments in fragments."""
    chunks = []
    for index, (name, arguments) in enumerate(calls):
        text = json.dumps(arguments)
        fragments = [
            {"id": f"call_{index}", "function": {"name": name}},
            {"function": {"arguments": text[:9]}},
            {"function": {"arguments": text[9:]}},
        ]
        chunks += [build_chunk(tool_calls=[{"index": index, **fragment}]) for fragment in fragments]
    return [*chunks, build_chunk("tool_calls")]


def build_whole_calls(calls, get_index_field=lambda index: {"index": index}, finish="tool_calls"):
    """Ollama sends each call whole."""
    tool_calls = [
        {
            "id": f"call_{index}",
            "function": {"name": name, "arguments": json.dumps(arguments)},
            **get_index_field(index),
        }
        for index, (name, arguments) in enumerate(calls)
    ]
    return [*(build_chunk(tool_calls=[call]) for call in tool_calls), build_chunk(finish)]


DIALECTS = {
    "fragments": build_fragmented_calls,
    "whole": build_whole_calls,
    "no_index": lambda calls: build_whole_calls(calls, lambda _: {}),
    "zero_index": lambda calls: build_whole_calls(calls, lambda _: {"index": 0}),
    "stop_finish": lambda calls: build_whole_calls(calls, finish="stop"),
}
