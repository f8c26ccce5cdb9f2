import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getRoutineIcon } from "@/components/routines/routine-icon";
import { Button } from "@/components/ui/button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import type { ImportedRow } from "@/import-export/import-data";
import { countRoutineCompletions, type ImportPlan } from "@/import-export/import-plan";
import type { RoutineValues } from "@/stores/routine-writes";

import { ImportScheduleSheet } from "./import-schedule-sheet";

const PAGE_SIZE = 25;
const ENDED_ICON = { icon: "archive", iconColor: "muted" } as const;

type Props = { plan: ImportPlan; onChange: (routineId: string, values: RoutineValues) => void };

export function ImportRoutineList({ plan, onChange }: Props): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "preview" });
  const openOverlay = useOpenOverlay();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // Emberday's own export has exact schedules, on which its streaks depend.
  const isEditable = plan.format !== "emberday";

  function editSchedule(routine: ImportedRow<"routines">): void {
    openOverlay(
      <ImportScheduleSheet routine={routine} onChange={(values) => onChange(routine.id, values)} />,
    );
  }

  return (
    <TitledSection title={t("routines")}>
      {isEditable && (
        <Text variant="caption" color="muted" className="px-1">
          {t("editHint")}
        </Text>
      )}
      <ListCard>
        {plan.routines.slice(0, visibleCount).map((routine) => (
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
      {visibleCount < plan.routines.length && (
        <Button
          variant="text"
          size="small"
          label={t("showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </TitledSection>
  );
}

type RowProps = { routine: ImportedRow<"routines">; completionCount: number; onPress?: () => void };

function ImportRoutineRow({ routine, completionCount, onPress }: RowProps): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const { formatWeekday } = useFormatters();
  const { name, kind, weekdays, restDaysPerWeek, deletedAt } = routine;

  function describeSchedule(): string {
    if (deletedAt) return t("preview.ended");
    if (kind !== "weekly") return t(`common:routineKinds.${kind}`);
    if (restDaysPerWeek > 0)
      return t("preview.timesAWeek", { count: weekdays.length - restDaysPerWeek });
    return weekdays.map((weekday) => formatWeekday(weekday, "shortWeekday")).join(", ");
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
