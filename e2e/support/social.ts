import type { Page } from "@playwright/test";

import { readResponseData } from "@/api/client";
import type { Schemas } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";

import type { TestAccount } from "./accounts";
import { getButton, getTextbox } from "./actions";

export function getFriendCode(account: TestAccount): string {
  return account.store.getState().profile.friendCode;
}

export async function createFriendship(account: TestAccount, friend: TestAccount): Promise<void> {
  await account.api.POST("/friends", { body: { friendCode: getFriendCode(friend) } });
}

export function createChallenge(
  owner: TestAccount,
  fields: Partial<Schemas["CreateChallengeRequest"]> = {},
): Promise<Schemas["ChallengeDetail"]> {
  const { today } = owner.store.getState();
  const body: Schemas["CreateChallengeRequest"] = {
    title: "Gym month",
    goalText: "Twelve workouts in four weeks",
    metric: "completions",
    target: 12,
    startDate: today,
    endDate: addDays(today, 27),
    scope: "all",
    ...fields,
  };
  return readResponseData(owner.api.POST("/challenges", { body }));
}

export async function submitFriendCode(page: Page, code: string): Promise<void> {
  await getTextbox(page, "Add a friend by code").fill(code);
  await getButton(page, "Add").click();
}
