import { isConnectionError } from "@/api/errors";

import { openEventStream } from "./event-stream";

const LOADING = 3;
const DONE = 4;

/** Runs react-native-sse against a stand-in for XMLHttpRequest, which Jest lacks. */
function openStream() {
  const request = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
    onreadystatechange: () => {},
    onerror: () => {},
    status: 0,
  };
  const XMLHttpRequest = Object.assign(
    jest.fn(() => request),
    { LOADING, DONE },
  );
  Object.assign(globalThis, { XMLHttpRequest });
  const listeners = { onEvent: jest.fn(), onError: jest.fn() };
  const closeStream = openEventStream({
    url: "http://localhost/coach/messages",
    token: "token-1",
    body: { text: "Hi" },
    eventNames: ["delta"],
    ...listeners,
  });
  jest.advanceTimersByTime(0);

  function receiveResponse(status: number, readyState: number, responseText: string) {
    Object.assign(request, { status, readyState, responseText }).onreadystatechange();
  }

  return { ...listeners, request, receiveResponse, closeStream };
}

beforeEach(() => jest.useFakeTimers());

test("posts the body with the token, without a delay", () => {
  const { request } = openStream();

  expect(request.setRequestHeader).toHaveBeenCalledWith("Authorization", "Bearer token-1");
  expect(request.send).toHaveBeenCalledWith('{"text":"Hi"}');
});

test("reports an event that arrives in two chunks once", () => {
  const { receiveResponse, onEvent } = openStream();

  receiveResponse(200, LOADING, 'event: delta\ndata: {"text":');
  receiveResponse(200, LOADING, 'event: delta\ndata: {"text":" Hello "}\n\n');

  expect(onEvent.mock.calls).toEqual([["delta", { text: " Hello " }]]);
});

test("does not repeat the request after the response ends", () => {
  const { receiveResponse, request } = openStream();

  receiveResponse(200, DONE, "");
  jest.runAllTimers();

  expect(request.send).toHaveBeenCalledTimes(1);
});

test("reports an error status once, with the code of its complete body", () => {
  const { receiveResponse, onError } = openStream();

  receiveResponse(429, LOADING, '{"code":');
  receiveResponse(429, DONE, '{"code":"free_limit_reached"}');

  expect(onError.mock.calls).toMatchObject([[{ status: 429, code: "free_limit_reached" }]]);
});

test("reports a proxy's HTML error without a code", () => {
  const { receiveResponse, onError } = openStream();

  receiveResponse(502, DONE, "<h1>Bad Gateway</h1>");

  expect(onError.mock.calls).toMatchObject([[{ status: 502, code: null }]]);
});

test("reports a network failure as a connection error", () => {
  const { request, onError } = openStream();

  request.onerror();

  expect(onError.mock.calls.map(([error]) => isConnectionError(error))).toEqual([true]);
});

test("reports event data that is not JSON as an error", () => {
  const { receiveResponse, onError } = openStream();

  receiveResponse(200, LOADING, "event: delta\ndata: {\n\n");

  expect(onError).toHaveBeenCalledWith(new Error("The data of the delta event is not JSON."));
});

test("aborts the request when closed", () => {
  const { request, closeStream } = openStream();

  closeStream();

  expect(request.abort).toHaveBeenCalledTimes(1);
});
