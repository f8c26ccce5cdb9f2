import { useAccountState } from "@/contexts/account-context";
import type { HabitHistory } from "@/domain/habits/routine-days";

/** Re-renders on every completion, so use it for statistics and not for a single row. */
export function useHabitHistory(): HabitHistory {
  return useAccountState(({ routines, tasks, completions, today }) => ({
    routines,
    tasks,
    completions,
    today,
  }));
}
