import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect } from "react";

import { readResponseData, type ApiClient } from "@/api/client";
import { getErrorCode } from "@/api/errors";
import { useAccount } from "@/contexts/account-context";
import type { Schemas } from "@/domain/rows";
import type { Leaderboard, LeaderboardScope } from "@/domain/social/leaderboard";
import { flushPendingWrites } from "@/sync/account";

/** `loadedAt` is on the app's corrected clock, unlike the query's own `dataUpdatedAt`. */
export type SocialQuery<Body> = UseQueryResult<{ body: Body; loadedAt: number }>;

import { useRefetchQueries } from "./use-refetch-queries";

const ROOT_KEY = "social";

/** Refetches whenever the calling screen gains focus. */
function useSocialQuery<Body>(
  key: string[],
  fetchBody: (api: ApiClient) => Promise<Body>,
): SocialQuery<Body> {
  const account = useAccount();
  const navigation = useNavigation();
  const query = useQuery({
    queryKey: [ROOT_KEY, ...key],
    async queryFn() {
      // The server needs queued completions to rank the user.
      await flushPendingWrites(account);
      return { body: await fetchBody(account.api), loadedAt: account.store.clock.getNow() };
    },
  });
  const { refetch } = query;
  useEffect(
    () => navigation.addListener("focus", () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return query;
}

export function useFriends(): SocialQuery<Schemas["FriendList"]> {
  return useSocialQuery(["friends"], (api) => readResponseData(api.GET("/friends")));
}

/** The body is null once the friend stops sharing, which overwrites the cached schedule. */
export function useFriendSchedule(userId: string): SocialQuery<Schemas["FriendSchedule"] | null> {
  const params = { path: { userId } };
  return useSocialQuery(["schedule", userId], (api) =>
    readResponseData(api.GET("/friends/{userId}/schedule", { params })).catch((error: unknown) => {
      const code = getErrorCode(error);
      if (code === "schedule_not_shared" || code === "not_found") return null;
      throw error;
    }),
  );
}

export function useLeaderboard(scope: LeaderboardScope): SocialQuery<Leaderboard> {
  return useSocialQuery(["leaderboard", scope], (api) =>
    readResponseData(api.GET(`/leaderboards/${scope}`)),
  );
}

export function useChallenges(): SocialQuery<Schemas["ChallengeList"]> {
  return useSocialQuery(["challenges"], (api) => readResponseData(api.GET("/challenges")));
}

export function useBlockedUsers(): SocialQuery<Schemas["BlockedUserList"]> {
  return useSocialQuery(["blocks"], (api) => readResponseData(api.GET("/blocks")));
}

export function useReloadSocialData(): () => Promise<void> {
  return useRefetchQueries([ROOT_KEY]);
}

/** Sends a change, then reloads the social data and pulls any achievement that it unlocked. */
export function useSocialMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  onSuccess: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const account = useAccount();
  const reloadSocialData = useReloadSocialData();
  return useMutation({
    async mutationFn(variables: Variables): Promise<Result> {
      // The server needs queued tasks to accept their ids.
      await flushPendingWrites(account);
      return sendRequest(account.api, variables);
    },
    onSuccess(result) {
      void reloadSocialData();
      void account.syncEngine.syncNow();
      onSuccess(result);
    },
  });
}
