import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoteSheet } from "@/components/tasks/note-sheet";
import { Button } from "@/components/ui/button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import type { TaskDay } from "@/domain/progress/task-history";
import type { Task } from "@/domain/rows";
import { usePagedItems } from "@/hooks/use-paged-items";

const PAGE_SIZE = 10;

/** The notes of `days`, newest first. */
export function NoteList({ task, days }: { task: Task; days: TaskDay[] }): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatters();
  const openOverlay = useOpenOverlay();
  const notedDays = days.filter((day) => day.note).reverse();
  const { visibleItems, hasNextPage, showNextPage } = usePagedItems(notedDays, PAGE_SIZE);

  return (
    <ListCard>
      {visibleItems.map(({ date, outcome, note }) => (
        <Touchable
          key={date}
          accessibilityHint={t("task.editNoteHint")}
          onPress={() => openOverlay(<NoteSheet task={task} date={date} />)}
          className="gap-0.5 py-3"
        >
          <Text variant="caption" weight="semibold" color="muted">
            {joinDetails([
              formatDate(date, "fullDate"),
              outcome === "skipped" && t("outcomes.skipped"),
            ])}
          </Text>
          <Text>{note}</Text>
        </Touchable>
      ))}
      {hasNextPage && (
        <Button variant="text" size="small" label={t("task.moreNotes")} onPress={showNextPage} />
      )}
      {notedDays.length === 0 && (
        <ListRow
          icon="document-text"
          iconColor="muted"
          title={t("task.noNotes")}
          subtitle={t("task.noNotesHint")}
        />
      )}
    </ListCard>
  );
}
