import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { useServices } from "@/contexts/services-context";
import { ROUTINE_KINDS } from "@/domain/habits/habits";
import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import type { RoutineKind } from "@/domain/rows";
import { ALL_WEEKDAYS } from "@/domain/time/dates";

import { createRoutineForm, type RoutineForm } from "./routine-form";

const SUNDAY = 7;

export function TemplateList({ onSelect }: { onSelect: (form: RoutineForm) => void }): ReactNode {
  const { t } = useTranslation("editors");
  const { generateId } = useServices();

  function selectTemplate(kind: RoutineKind): void {
    const weekdays = kind === "weekly" ? [SUNDAY] : ALL_WEEKDAYS;
    const routine = { ...DAILY_SCHEDULE, name: t(`templates.${kind}.name`), kind, weekdays };
    const titles = t(`templates.${kind}.tasks`, { returnObjects: true });
    onSelect(
      createRoutineForm(
        routine,
        titles.map((title) => ({ id: generateId(), title })),
      ),
    );
  }

  return (
    <TitledSection title={t("routine.templates")}>
      <ListCard>
        {ROUTINE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...getRoutineIcon(kind)}
            title={t(`templates.${kind}.name`)}
            subtitle={t(`templates.${kind}.summary`)}
            onPress={() => selectTemplate(kind)}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
