import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { getCurrentGroup } from "@/domain/habits/day-plan";
import { listActiveRoutines } from "@/domain/habits/habits";
import type { Routine } from "@/domain/rows";

const DEFAULT_KINDS = ["morning", "daily", "night"] as const;

type RoutineOption = Pick<Routine, "id" | "name" | "kind">;

type RoutineOptions = {
  /** The first is `preferredId`, or else a routine for this time of day. */
  routines: RoutineOption[];
  /** True on an account with no routine. Saving the task then creates the chosen one. */
  areNew: boolean;
};

/** Returns the routines that a task can join, fixed when the editor opens. */
export function useRoutineOptions(preferredId: string | undefined): RoutineOptions {
  const { t } = useTranslation("editors");
  const { store } = useAccount();
  const [options] = useState(() => {
    const state = store.getState();
    const existing = listActiveRoutines(state.routines);
    const areNew = existing.length === 0;
    const routines = areNew
      ? DEFAULT_KINDS.map((kind) => ({
          id: store.generateId(),
          name: t(`task.defaultRoutines.${kind}`),
          kind,
        }))
      : existing;
    const isPreferred = ({ id, kind }: RoutineOption): boolean =>
      preferredId ? id === preferredId : kind === getCurrentGroup(state.localTime);
    return {
      routines: routines.sort((a, b) => Number(isPreferred(b)) - Number(isPreferred(a))),
      areNew,
    };
  });
  return options;
}
