import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { usePagedItems } from "@/hooks/use-paged-items";
import type { ImportedRow } from "@/import-export/import-data";
import { countRoutineCompletions, type ImportPlan } from "@/import-export/import-plan";
import type { RoutineValues } from "@/stores/routine-writes";

import { ImportScheduleSheet } from "./import-schedule-sheet";

const PAGE_SIZE = 25;
const ENDED_ICON = { icon: "archive", iconColor: "muted" } as const;

type Props = { plan: ImportPlan; onChange: (routineId: string, values: RoutineValues) => void };

export function ImportRoutineList({ plan, onChange }: Props): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const openOverlay = useOpenOverlay();
  const { visibleItems, hasNextPage, showNextPage } = usePagedItems(plan.routines, PAGE_SIZE);
  // Emberday's own export has exact schedules, on which its streaks depend.
  const isEditable = plan.format !== "emberday";

  function editSchedule(routine: ImportedRow<"routines">): void {
    openOverlay(
      <ImportScheduleSheet routine={routine} onChange={(values) => onChange(routine.id, values)} />,
    );
  }

  return (
    <TitledSection title={t("preview.routines")}>
      {isEditable && (
        <Text variant="caption" color="muted" className="px-1">
          {t("preview.editHint")}
        </Text>
      )}
      <ListCard>
        {visibleItems.map((routine) => (
          <ImportRoutineRow
            key={routine.id}
            routine={routine}
            completionCount={countRoutineCompletions(plan, routine.id)}
            onPress={
              isEditable && routine.deletedAt === null ? () => editSchedule(routine) : undefined
            }
          />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("common:actions.showMore")}
          onPress={showNextPage}
        />
      )}
    </TitledSection>
  );
}

type RowProps = { routine: ImportedRow<"routines">; completionCount: number; onPress?: () => void };

function ImportRoutineRow({ routine, completionCount, onPress }: RowProps): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const { formatWeekdayList } = useFormatters();
  const { name, kind, weekdays, restDaysPerWeek, deletedAt } = routine;

  function describeSchedule(): string {
    if (deletedAt) return t("preview.ended");
    if (kind !== "weekly") return t(`common:routineKinds.${kind}`);
    if (restDaysPerWeek > 0)
      return t("common:timesAWeek", { count: weekdays.length - restDaysPerWeek });
    return formatWeekdayList(weekdays);
  }

  return (
    <ListRow
      {...(deletedAt ? ENDED_ICON : getRoutineIcon(kind))}
      title={name}
      subtitle={joinDetails([describeSchedule(), t("completionCount", { count: completionCount })])}
      onPress={onPress}
    />
  );
}
