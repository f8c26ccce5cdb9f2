import type { UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";

import { readResponseData, type ApiClient } from "@/api/client";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import type { Challenge, ChallengeValues } from "@/domain/social/challenges";
import { useSocialMutation } from "@/hooks/use-social-data";

/** Updates the challenge `id`, or creates and opens one, and closes the current overlay. */
export function useSaveChallenge(
  id: string | undefined,
): UseMutationResult<Challenge, Error, ChallengeValues> {
  const { closeOverlay } = useCurrentOverlay();

  function sendRequest(
    api: ApiClient,
    { scope, taskIds, ...values }: ChallengeValues,
  ): Promise<Challenge> {
    const body = {
      ...values,
      title: values.title.trim(),
      goalText: values.goalText.trim(),
      target: Number(values.target),
    };
    return readResponseData(
      id
        ? api.PATCH("/challenges/{id}", { params: { path: { id } }, body })
        : api.POST("/challenges", { body: { ...body, scope, taskIds } }),
    );
  }

  return useSocialMutation(sendRequest, (challenge) => {
    closeOverlay();
    if (!id) router.push(`/challenges/${challenge.id}`);
  });
}
