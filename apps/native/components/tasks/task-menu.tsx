import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { findCompletion, getCompletionState } from "@/domain/habits/completions";
import type { Task } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";
import { reopenTasks, skipTasks } from "@/stores/completion-writes";

import { NoteSheet } from "./note-sheet";
import { TaskEditor } from "./task-editor";

/** `children` are further menu items. */
export function TaskMenu({
  task,
  date,
  children,
}: {
  task: Task;
  date: IsoDate;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation("today", { keyPrefix: "task" });
  const { formatDate } = useFormatters();
  const { store } = useAccount();
  const openOverlay = useOpenOverlay();
  const completion = useAccountState(({ completions }) =>
    findCompletion(completions, task.id, date),
  );
  const state = getCompletionState(completion);
  const noteAction = completion?.note ? "editNote" : "addNote";

  return (
    <MenuSheet title={task.title} subtitle={formatDate(date, "weekdayAndDate")}>
      {state === "skipped" && (
        <MenuItem
          icon="arrow-undo"
          iconColor="morning"
          title={t("undoSkip")}
          onPress={() => reopenTasks(store, [task.id], date)}
        />
      )}
      {state === "open" && (
        <MenuItem
          icon="play-skip-forward"
          iconColor="morning"
          title={t("skip")}
          subtitle={t("skipHint")}
          onPress={() => skipTasks(store, [task.id], date)}
        />
      )}
      <MenuItem
        icon="document-text"
        iconColor="success"
        title={t(state === "open" ? "completeWithNote" : noteAction)}
        onPress={() => openOverlay(<NoteSheet task={task} date={date} />)}
      />
      <MenuItem
        icon="stats-chart"
        iconColor="night"
        title={t("history")}
        onPress={() => router.push(`/tasks/${task.id}`)}
      />
      <MenuItem
        icon="pencil"
        iconColor="daily"
        title={t("edit")}
        onPress={() => openOverlay(<TaskEditor task={task} />)}
      />
      {children}
    </MenuSheet>
  );
}
