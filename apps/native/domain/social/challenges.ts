import { z } from "zod";

import type { Schemas } from "@/domain/rows";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  TEXT_LIMITS,
} from "@/domain/text-limits";
import { addDays, countDaysBetween, type IsoDate } from "@/domain/time/dates";

export type Challenge = Schemas["ChallengeDetail"];
type Pace = NonNullable<Challenge["ownPace"]>;

/** `target` is the text of its input. */
export type ChallengeValues = Pick<
  Challenge,
  "title" | "goalText" | "metric" | "startDate" | "endDate" | "scope"
> & { target: string; taskIds: string[] };

export const MAX_CHALLENGE_TARGET = 1_000_000;
const DEFAULT_DAY_COUNT = 14;

function isValidTarget(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_CHALLENGE_TARGET;
}

export function createChallengeSchema(today: IsoDate): z.ZodType<ChallengeValues, ChallengeValues> {
  return z
    .object({
      title: createRequiredTextSchema(TEXT_LIMITS.title),
      goalText: createOptionalTextSchema(TEXT_LIMITS.note),
      metric: z.enum(["completions", "xp"]),
      target: z.string().refine(isValidTarget),
      startDate: z.string(),
      endDate: z.string(),
      scope: z.enum(["all", "selected"]),
      taskIds: z.array(z.string()),
    })
    .refine(({ startDate, endDate }) => endDate >= startDate && endDate >= today, {
      path: ["endDate"],
    });
}

export function getNewChallengeValues(today: IsoDate): ChallengeValues {
  return {
    title: "",
    goalText: "",
    metric: "completions",
    target: "50",
    startDate: today,
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    scope: "all",
    taskIds: [],
  };
}

export function getChallengeValues(challenge: Challenge): ChallengeValues {
  const { title, goalText, metric, target, startDate, endDate, scope, ownTaskIds } = challenge;
  return {
    title,
    goalText,
    metric,
    target: String(target),
    startDate,
    endDate,
    scope,
    taskIds: ownTaskIds,
  };
}

/** Returns the target's share for each day, or null if it is below 1 or the values are invalid. */
export function calculateDailyShare({
  target,
  startDate,
  endDate,
}: ChallengeValues): number | null {
  if (!isValidTarget(target) || endDate < startDate) return null;
  const share = Number(target) / (countDaysBetween(startDate, endDate) + 1);
  return share < 1 ? null : Math.round(share);
}

/** The server reports a `progress` of 0 as on pace while no share of the target is due yet. */
export function getPaceStatus(pace: Pace, progress: number): Pace["status"] | "just_started" {
  return pace.status === "on_pace" && progress === 0 ? "just_started" : pace.status;
}
