import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  createRoutineForm,
  getRoutineValues,
  routineFormSchema,
  type RoutineForm,
} from "@/components/routines/routine-form";
import { RoutineKindField } from "@/components/routines/routine-kind-field";
import { WeeklyScheduleField } from "@/components/routines/weekly-schedule-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import type { RoutineValues } from "@/stores/routine-writes";

type Props = { routine: RoutineValues; onChange: (values: RoutineValues) => void };

/** Reports each valid change at once, so that closing the sheet loses nothing. */
export function ImportScheduleSheet({ routine, onChange }: Props): ReactNode {
  const { t } = useTranslation(["common", "editors"]);
  const { closeOverlay } = useCurrentOverlay();
  const [form, setForm] = useState(() => createRoutineForm(routine, []));

  function updateForm(changes: Partial<RoutineForm>): void {
    const nextForm = { ...form, ...changes };
    setForm(nextForm);
    if (isFormValid(nextForm)) onChange(getRoutineValues(nextForm));
  }

  return (
    <Sheet title={routine.name}>
      <RoutineKindField
        title={t("editors:routine.kind")}
        value={form.kind}
        onChange={(kind) => updateForm({ kind })}
      />
      {form.kind === "weekly" && (
        <WeeklyScheduleField value={form.weekly} onChange={(weekly) => updateForm({ weekly })} />
      )}
      <Button label={t("actions.done")} isDisabled={!isFormValid(form)} onPress={closeOverlay} />
    </Sheet>
  );
}

function isFormValid(form: RoutineForm): boolean {
  return routineFormSchema.safeParse(form).success;
}
