import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useShowToast } from "@/contexts/toast-context";
import { listSkippableTasks } from "@/domain/habits/day-plan";
import type { IsoDate } from "@/domain/time/dates";
import { reopenTasks, skipTasks } from "@/stores/completion-writes";

/** Returns a function that skips every task left on a date, and offers Undo. */
export function useSkipDay(): (date: IsoDate) => void {
  const { t } = useTranslation("today");
  const { store } = useAccount();
  const showToast = useShowToast();
  return (date) => {
    const taskIds = listSkippableTasks(store.getState(), date).map((task) => task.id);
    skipTasks(store, taskIds, date);
    showToast({
      message: t("routine.daySkipped"),
      onUndo: () => reopenTasks(store, taskIds, date),
    });
  };
}
