import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaskEditor } from "@/components/tasks/task-editor";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { Touchable } from "@/components/ui/touchable";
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
        {tasks.map((task) => {
          const isSelected = taskIds.includes(task.id);
          return (
            <Touchable
              key={task.id}
              role="checkbox"
              aria-label={task.title}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? taskIds.filter((id) => id !== task.id) : [...taskIds, task.id],
                )
              }
            >
              <ListRow
                title={task.title}
                subtitle={routines[task.routineId]?.name}
                leading={
                  <Icon
                    name={isSelected ? "checkbox" : "square-outline"}
                    color={isSelected ? "accent" : "muted"}
                    size={26}
                  />
                }
              />
            </Touchable>
          );
        })}
        <ListRow
          title={t("editors:task.newTitle")}
          leading={<Icon name="add" color="accent" size={26} />}
          hasChevron={false}
          onPress={() => openOverlay(<TaskEditor />)}
        />
      </ListCard>
      <Banner icon="lock-closed-outline" text={t("challengeTasks.privacy")} />
    </>
  );
}
