import { v5 as createNameBasedUuid } from "uuid";

import type { ApiTransport } from "@/api/client";
import type { ErrorCode } from "@/api/errors";
import type { paths } from "@/api/schema";
import type { Profile, Schemas } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import type { Clock } from "@/services/device";

import { createRowDatabase, type RowDatabase } from "./row-database";

type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} ${keyof paths}`;
/** Returns a JSON body, a `Response`, or nothing for 204. Throwing fails the connection. */
type RouteHandler = (request: { url: URL; body: unknown; database: RowDatabase }) => unknown;

export type MemoryBackend = {
  transport: ApiTransport;
  getDatabase: (accountName: string) => RowDatabase;
  /** Stubs the response of `route`. Without one, a route beyond sign-in and sync answers 503. */
  stubRoute: (route: Route, handler: RouteHandler) => void;
  restoreRoute: (route: Route) => void;
  countSessions: () => number;
  expireSessions: () => void;
};

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status });
}

function createProfile(accountName: string, now: number): Profile {
  return {
    id: createNameBasedUuid(accountName, createNameBasedUuid.URL),
    displayName: accountName,
    friendCode: "K7M4QX",
    timezone: "UTC",
    coachPersonality: "balanced",
    shareSchedule: false,
    showOnGlobalLeaderboard: true,
    theme: "violet",
    colorScheme: "system",
    notifyStreakRisk: true,
    notifyProgress: true,
    onboardedAt: null,
    xp: 0,
    level: 0,
    plan: "free",
    proUntil: null,
    updatedAt: formatTimestamp(now),
    deletedAt: null,
  };
}

/** An in-memory server with the real one's routes, reached through the Fetch API. */
export function createMemoryBackend(clock: Clock): MemoryBackend {
  const databaseByAccountName = new Map<string, RowDatabase>();
  const databaseByToken = new Map<string, RowDatabase>();
  const stubs = new Map<Route, RouteHandler>();
  const getServerTime = (): string => formatTimestamp(clock.getNow());
  let tokenCount = 0;

  const syncRoutes: [Route, RouteHandler][] = [
    [
      "POST /sync/push",
      ({ body, database }) => ({
        results: (body as Schemas["PushRequest"]).operations.map((operation) =>
          database.applyOperation(operation, clock.getNow()),
        ),
        serverTime: getServerTime(),
      }),
    ],
    [
      "GET /sync/pull",
      ({ url, database }) => ({
        ...database.readChanges(url.searchParams.get("since") ?? ""),
        hasMore: false,
        serverTime: getServerTime(),
      }),
    ],
  ];

  function getDatabase(accountName: string): RowDatabase {
    let database = databaseByAccountName.get(accountName);
    if (!database) {
      database = createRowDatabase();
      database.putRow("profiles", createProfile(accountName, clock.getNow()));
      databaseByAccountName.set(accountName, database);
    }
    return database;
  }

  function createSessionResponse({ idToken }: Schemas["SignInRequest"]): Response {
    const database = getDatabase(idToken.replace("dev:", ""));
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    databaseByToken.set(token, database);
    const [profile] = database.listRows("profiles");
    return Response.json({ token, profile, deletionCancelled: false, serverTime: getServerTime() });
  }

  function findHandler(target: string): RouteHandler | undefined {
    for (const [route, handler] of [...stubs, ...syncRoutes]) {
      const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`);
      if (pattern.test(target)) return handler;
    }
    return undefined;
  }

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const target = `${request.method} ${url.pathname}`;
    const body = JSON.parse((await request.text()) || "null");
    if (target === "POST /auth/session") return createSessionResponse(body);

    const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const database = databaseByToken.get(token);
    if (!database) return createErrorResponse(401, "unauthorized");
    if (target === "DELETE /auth/session") {
      databaseByToken.delete(token);
      return new Response(null, { status: 204 });
    }

    const handler = findHandler(target);
    if (!handler) return createErrorResponse(503, "service_unavailable");
    const result = await handler({ url, body, database });
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  return {
    transport: { baseUrl: "http://localhost", fetch: handleRequest },
    getDatabase,
    stubRoute: (route, handler) => void stubs.set(route, handler),
    restoreRoute: (route) => void stubs.delete(route),
    countSessions: () => databaseByToken.size,
    expireSessions: () => databaseByToken.clear(),
  };
}
