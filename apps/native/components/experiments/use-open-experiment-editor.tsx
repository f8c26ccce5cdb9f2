import { useTranslation } from "react-i18next";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { TaskEditor } from "@/components/tasks/task-editor";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listActiveTasks } from "@/domain/habits/habits";

import { ExperimentEditor } from "./experiment-editor";

/** The returned function asks for Pro, and for a first task, if the account lacks them. */
export function useOpenExperimentEditor(): () => void {
  const { t } = useTranslation("experiments", { keyPrefix: "editor" });
  const { store } = useAccount();
  const { requirePro } = useProGate();
  const openOverlay = useOpenOverlay();

  const taskPrompt = (
    <MenuSheet title={t("noTasksTitle")} subtitle={t("noTasksMessage")}>
      <MenuItem icon="add" title={t("addTask")} onPress={() => openOverlay(<TaskEditor />)} />
    </MenuSheet>
  );
  return () =>
    requirePro("experiments", () => {
      const [task] = listActiveTasks(store.getState());
      openOverlay(task ? <ExperimentEditor initialTaskId={task.id} /> : taskPrompt);
    });
}
