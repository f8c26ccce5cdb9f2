import type { Schemas } from "@/domain/rows";

export type ErrorCode = Schemas["ErrorCode"];

/** The server answered with an error status. `code` is null if a proxy sent another body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode | null;

  constructor(status: number, body: Partial<Schemas["ErrorBody"]> | null) {
    super(body?.message ?? `The request failed with status ${status}.`);
    this.status = status;
    this.code = body?.code ?? null;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Any failure without a response counts as a missing connection. */
export function isConnectionError(error: unknown): boolean {
  return !(error instanceof ApiError);
}
