import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "@/components/ui/checkbox-row";
import { ListCard } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { listActiveRoutines, listRoutineTasks } from "@/domain/habits/habits";
import type { Goal, Task } from "@/domain/rows";
import { setTaskGoal } from "@/stores/goal-writes";

/** Each checkbox writes at once. A task has one goal, so linking it replaces its previous link. */
export function TaskLinkSheet({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "links" });
  const { store } = useAccount();
  const routines = useAccountState((state) => listActiveRoutines(state.routines));
  const tasks = useAccountState((state) => state.tasks);
  const goals = useAccountState((state) => state.goals);
  const sections = routines
    .map((routine) => ({ routine, routineTasks: listRoutineTasks(tasks, routine.id) }))
    .filter(({ routineTasks }) => routineTasks.length > 0);

  function describeOtherGoal({ goalId }: Task): string | undefined {
    const otherGoal = goalId === null || goalId === goal.id ? undefined : goals[goalId];
    return otherGoal && t("otherGoal", { title: otherGoal.title });
  }

  return (
    <Sheet title={t("title")} subtitle={goal.title}>
      {sections.map(({ routine, routineTasks }) => (
        <TitledSection key={routine.id} title={routine.name}>
          <ListCard>
            {routineTasks.map((task) => (
              <CheckboxRow
                key={task.id}
                title={task.title}
                subtitle={describeOtherGoal(task)}
                isChecked={task.goalId === goal.id}
                onChange={(isChecked) => setTaskGoal(store, task.id, isChecked ? goal.id : null)}
              />
            ))}
          </ListCard>
        </TitledSection>
      ))}
    </Sheet>
  );
}
