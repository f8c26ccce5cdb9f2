import type { ReactNode } from "react";

import { Checkbox } from "@/components/ui/checkbox";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { getTaskState } from "@/domain/habits/completions";
import type { Task } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";
import { toggleTask } from "@/stores/completion-writes";

type Props = {
  task: Task;
  date: IsoDate;
  label?: string;
  onToggle?: () => void;
};

export function TaskCheckbox({ task, date, label, onToggle }: Props): ReactNode {
  const { store } = useAccount();
  const state = useAccountState(({ completions }) => getTaskState(completions, task.id, date));

  function handleToggle(): void {
    toggleTask(store, task.id, date);
    onToggle?.();
  }

  return (
    <Checkbox
      label={label ?? task.title}
      isChecked={state === "done"}
      uncheckedIcon={state === "skipped" ? "play-skip-forward" : undefined}
      onToggle={handleToggle}
    />
  );
}
