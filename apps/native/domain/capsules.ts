import { sumXp } from "@/domain/habits/completions";
import { countDaysBetween, getLocalDate, type IsoDate } from "@/domain/time/dates";
import { addInterval, measureInterval, type Interval } from "@/domain/time/durations";
import { getMonth } from "@/domain/time/months";

import { listUndeleted, type Completion, type MonthlyRows, type Row, type RowsByKey } from "./rows";

export type TimeCapsule = Row<"timeCapsules">;
export type CapsuleDraft = { body: string; openOn: IsoDate };
type CapsuleGroups = Record<"ready" | "sealed" | "opened", TimeCapsule[]>;

type SealedPeriod = { writtenOn: IsoDate; openOn: IsoDate };

type PeriodSummary = { dayCount: number; completionCount: number; xp: number };

const PREVIEW_LENGTH = 300;
const DEFAULT_INTERVAL: Interval = { unit: "month", count: 1 };

export const PRESET_INTERVALS: readonly Interval[] = [
  { unit: "week", count: 1 },
  DEFAULT_INTERVAL,
  { unit: "month", count: 3 },
  { unit: "month", count: 6 },
  { unit: "year", count: 1 },
  { unit: "year", count: 5 },
];

/** A stored `openOn` that is no longer ahead is replaced with the default. */
export function restoreDraft(draft: CapsuleDraft | null, today: IsoDate): CapsuleDraft {
  if (draft && draft.openOn > today) return draft;
  return { body: draft?.body ?? "", openOn: addInterval(today, DEFAULT_INTERVAL) };
}

/** Returns the start of `body` on one line. */
export function createLetterPreview(body: string): string {
  return Array.from(body.trim().replace(/\s+/g, " ")).slice(0, PREVIEW_LENGTH).join("");
}

/** Ready and sealed capsules are in order of `openOn`; opened ones start with the latest. */
export function groupCapsules(capsules: RowsByKey<TimeCapsule>, today: IsoDate): CapsuleGroups {
  const sorted = listUndeleted(capsules).sort(
    (a, b) =>
      countDaysBetween(b.openOn, a.openOn) || Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return {
    ready: sorted.filter((capsule) => !capsule.opened && capsule.openOn <= today),
    sealed: sorted.filter((capsule) => !capsule.opened && capsule.openOn > today),
    opened: sorted.filter((capsule) => capsule.opened).reverse(),
  };
}

export function getSealedPeriod(capsule: TimeCapsule, timezone: string): SealedPeriod {
  return { writtenOn: getLocalDate(capsule.createdAt, timezone), openOn: capsule.openOn };
}

/** Rounds the time since `writtenOn` to the nearest count of its largest whole unit. */
export function measureLetterAge(writtenOn: IsoDate, today: IsoDate): Interval {
  const { unit, count } = measureInterval(writtenOn, today);
  const floorDate = addInterval(writtenOn, { unit, count });
  const ceilingDate = addInterval(writtenOn, { unit, count: count + 1 });
  const isCeilingNearer = countDaysBetween(today, ceilingDate) < countDaysBetween(floorDate, today);
  return measureInterval(writtenOn, isCeilingNearer ? ceilingDate : floorDate);
}

/** A change of time zone can move `writtenOn` onto `openOn`, which still counts as one day. */
function countSealedDays({ writtenOn, openOn }: SealedPeriod): number {
  return Math.max(1, countDaysBetween(writtenOn, openOn));
}

export function calculateElapsedFraction(period: SealedPeriod, today: IsoDate): number {
  return countDaysBetween(period.writtenOn, today) / countSealedDays(period);
}

/** Both ends of `period` are inclusive, and only its months are read. */
export function summarizeSealedPeriod(
  period: SealedPeriod,
  completions: MonthlyRows<Completion>,
): PeriodSummary {
  const { writtenOn, openOn } = period;
  const doneCompletions = completions
    .listMonths()
    .filter((month) => month >= getMonth(writtenOn) && month <= getMonth(openOn))
    .flatMap((month) => listUndeleted(completions.readMonth(month)))
    .filter(({ status, date }) => status === "done" && date >= writtenOn && date <= openOn);
  return {
    dayCount: countSealedDays(period),
    completionCount: doneCompletions.length,
    xp: sumXp(doneCompletions),
  };
}
