import EventSource from "react-native-sse";

import { ApiError } from "@/api/errors";

export type EventStreamOptions = {
  url: string;
  token: string;
  body: unknown;
  eventNames: readonly string[];
  onEvent: (name: string, data: unknown) => void;
  /** Receives an `ApiError` for an error status, and another error for a failed connection. */
  onError: (error: Error) => void;
};

/** Posts `body` and reads JSON events until the returned function is called. It has no timeout. */
export type OpenEventStream = (options: EventStreamOptions) => () => void;

const XHR_DONE = 4;

function parseJson(text: string): object | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const openEventStream: OpenEventStream = ({
  url,
  token,
  body,
  eventNames,
  onEvent,
  onError,
}) => {
  const source = new EventSource<string>(url, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
    body: JSON.stringify(body),
    // The defaults delay the POST by 500 ms and repeat it every 5 s.
    timeoutBeforeConnection: 0,
    pollingInterval: 0,
    lineEndingCharacter: "\n",
  });
  for (const name of eventNames) {
    source.addEventListener(name, (event) => {
      const data = "data" in event && event.data ? parseJson(event.data) : null;
      if (data) onEvent(name, data);
      else onError(new Error(`The data of the ${name} event is not JSON.`));
    });
  }
  source.addEventListener("error", (event) => {
    if (event.type !== "error" || event.xhrStatus < 400) {
      onError(new Error(`The event stream failed with type ${event.type}.`));
    } else if (event.xhrState === XHR_DONE) {
      // An error status is also reported earlier, with an incomplete body.
      onError(new ApiError(event.xhrStatus, parseJson(event.message)));
    }
  });
  return () => {
    source.removeAllEventListeners();
    source.close();
  };
};
