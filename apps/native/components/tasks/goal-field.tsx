import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GoalEditor } from "@/components/goals/goal-editor";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listUndeleted } from "@/domain/rows";

type Props = { value: string | null; onChange: (goalId: string | null) => void };

export function GoalField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(["editors", "goals"]);
  const openOverlay = useOpenOverlay();
  const goals = useAccountState((state) =>
    listUndeleted(state.goals).filter((goal) => !goal.archived || goal.id === value),
  );
  const selectedGoal = goals.find((goal) => goal.id === value);
  const checkmark = <Icon name="checkmark-circle" color="accent" size={24} />;

  const menu = (
    <MenuSheet title={t("task.goal")}>
      <MenuItem
        icon="remove"
        iconColor="muted"
        title={t("task.noGoal")}
        trailing={!selectedGoal && checkmark}
        onPress={() => onChange(null)}
      />
      {goals.map((goal) => (
        <MenuItem
          key={goal.id}
          icon="flag"
          iconColor="success"
          title={goal.title}
          trailing={goal === selectedGoal && checkmark}
          onPress={() => onChange(goal.id)}
        />
      ))}
      <MenuItem
        icon="add"
        title={t("goals:newGoal")}
        onPress={() => openOverlay(<GoalEditor onCreated={onChange} />)}
      />
    </MenuSheet>
  );
  return (
    <ListRow
      icon="flag"
      iconColor="success"
      title={t("task.goal")}
      subtitle={selectedGoal?.title ?? t("task.noGoal")}
      onPress={() => openOverlay(menu)}
    />
  );
}
