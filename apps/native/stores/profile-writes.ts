import { listActiveRoutines } from "@/domain/habits/habits";
import { getRoutineDay } from "@/domain/habits/routine-days";
import type { Schemas } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";

import type { AccountStore } from "./account-store";
import { pauseRoutines } from "./routine-writes";
import { buildUpdate } from "./row-writes";

export type ProfileChanges = Partial<Omit<Schemas["ProfilePayload"], "updatedAt">>;

export function updateProfile(store: AccountStore, changes: ProfileChanges): void {
  store.writeRows([buildUpdate("profiles", store.getState().profile, changes)]);
}

/** A move east can end today early, so the routines that were still open are paused for it. */
export function changeTimezone(store: AccountStore, timezone: string): void {
  const previous = store.getState();
  updateProfile(store, { timezone });
  const yesterday = addDays(store.getState().today, -1);
  if (yesterday < previous.today) return;

  const openRoutineIds = listActiveRoutines(previous.routines)
    .filter((routine) => getRoutineDay(previous, routine, previous.today).outcome === "open")
    .map(({ id }) => id);
  pauseRoutines(store, openRoutineIds, { startDate: previous.today, endDate: yesterday });
}
