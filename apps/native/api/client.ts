import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./errors";
import type { paths } from "./schema";

export type ApiClient = Client<paths>;

export type ApiTransport = {
  baseUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
};

type Authorization = { getToken: () => Promise<string>; onUnauthorized?: () => void };

export const REQUEST_TIMEOUT_MS = 20_000;
// A sync request can carry a few megabytes.
const SYNC_TIMEOUT_MS = 60_000;

/** Every method of the client rejects with `ApiError` on an error status. */
export function createApiClient(transport: ApiTransport, authorization?: Authorization): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    if (authorization) {
      request.headers.set("Authorization", `Bearer ${await authorization.getToken()}`);
    }
    const response = await fetchWithTimeout(transport, request);
    if (response.ok) return response;

    const error = new ApiError(response.status, await response.json().catch(() => null));
    // A 401 without the API's error body comes from a proxy, and says nothing about the session.
    if (error.code === "unauthorized") authorization?.onUnauthorized?.();
    throw error;
  }

  return createClient<paths>({ baseUrl: transport.baseUrl, fetch: sendRequest });
}

export async function readResponseData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error("The response has no body.");
  return data;
}

async function fetchWithTimeout(transport: ApiTransport, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = request.url.includes("/sync/") ? SYNC_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeout);
  try {
    return await transport.fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}
