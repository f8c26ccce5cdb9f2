import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listActiveTasks } from "@/domain/habits/habits";
import { requireRow, type Task } from "@/domain/rows";

type Props = { value: string; onChange: (taskId: string) => void };

export function ExperimentTaskField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation("experiments");
  const openOverlay = useOpenOverlay();
  const routines = useAccountState((state) => state.routines);
  const tasks = useAccountState(listActiveTasks);
  const selectedTask = useAccountState((state) => requireRow(state.tasks, value));

  function getRowProps(task: Task): ListRowProps {
    const { name, kind } = requireRow(routines, task.routineId);
    return { title: task.title, subtitle: name, ...getRoutineIcon(kind) };
  }

  const menu = (
    <MenuSheet title={t("editor.task")}>
      {tasks.map((task) => (
        <MenuItem
          key={task.id}
          {...getRowProps(task)}
          trailing={task.id === value && <Icon name="checkmark-circle" color="accent" size={24} />}
          onPress={() => onChange(task.id)}
        />
      ))}
    </MenuSheet>
  );
  return <ListRow {...getRowProps(selectedTask)} onPress={() => openOverlay(menu)} />;
}
