import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { getCurrentGroup } from "@/domain/habits/day-plan";
import { listActiveRoutines } from "@/domain/habits/habits";
import type { Routine } from "@/domain/rows";

const DEFAULT_KINDS = ["morning", "daily", "night"] as const;

type RoutineOption = Pick<Routine, "id" | "name" | "kind">;

type RoutineOptions = {
  existingRoutines: RoutineOption[];
  /** One for each daily kind that the account lacks. Saving the task creates the chosen one. */
  newRoutines: RoutineOption[];
};

/**
 * Returns the routines that a task can join, fixed when the editor opens. Each list starts with
 * `preferredId`, or else with a routine for this time of day.
 */
export function useRoutineOptions(preferredId: string | undefined): RoutineOptions {
  const { t } = useTranslation("editors");
  const { store } = useAccount();
  const [options] = useState(() => {
    const state = store.getState();
    const existingRoutines = listActiveRoutines(state.routines);
    const newRoutines = DEFAULT_KINDS.filter((kind) =>
      existingRoutines.every((routine) => routine.kind !== kind),
    ).map((kind) => ({ id: store.generateId(), name: t(`task.defaultRoutines.${kind}`), kind }));
    const isPreferred = ({ id, kind }: RoutineOption): boolean =>
      preferredId ? id === preferredId : kind === getCurrentGroup(state.localTime);
    const sortOptions = (routines: RoutineOption[]): RoutineOption[] =>
      routines.sort((a, b) => Number(isPreferred(b)) - Number(isPreferred(a)));
    return {
      existingRoutines: sortOptions(existingRoutines),
      newRoutines: sortOptions(newRoutines),
    };
  });
  return options;
}
