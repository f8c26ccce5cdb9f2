import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaskEditor } from "@/components/tasks/task-editor";
import { Banner } from "@/components/ui/banner";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listActiveTasks } from "@/domain/habits/habits";

type Props = { taskIds: string[]; onChange: (taskIds: string[]) => void };

/** A deleted task is not listed but stays in `taskIds`, so that its completions still count. */
export function TaskPicker({ taskIds, onChange }: Props): ReactNode {
  const { t } = useTranslation(["social", "editors"]);
  const openOverlay = useOpenOverlay();
  const tasks = useAccountState(listActiveTasks);
  const routines = useAccountState((state) => state.routines);

  return (
    <>
      <ListCard>
        {tasks.map((task) => (
          <CheckboxRow
            key={task.id}
            title={task.title}
            subtitle={routines[task.routineId]?.name}
            isChecked={taskIds.includes(task.id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...taskIds, task.id] : taskIds.filter((id) => id !== task.id))
            }
          />
        ))}
        <ListRow
          title={t("editors:task.newTitle")}
          leading={<Icon name="add" color="accent" size={28} />}
          hasChevron={false}
          onPress={() => openOverlay(<TaskEditor />)}
        />
      </ListCard>
      <Banner icon="lock-closed-outline" text={t("challengeTasks.privacy")} />
    </>
  );
}
