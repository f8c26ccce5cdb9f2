import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import type { ImportPlan } from "@/import-export/import-plan";
import type { RoutineValues } from "@/stores/routine-writes";

import { ImportRoutineList } from "./import-routine-list";
import { ImportAdjustments, ImportTotals } from "./import-summary";

type Props = { fileName: string; initialPlan: ImportPlan; onConfirm: (plan: ImportPlan) => void };

export function ImportPreviewSheet({ fileName, initialPlan, onConfirm }: Props): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "preview" });
  const { closeOverlay } = useCurrentOverlay();
  const [plan, setPlan] = useState(initialPlan);

  function updateRoutine(routineId: string, values: RoutineValues): void {
    setPlan((current) => ({
      ...current,
      routines: current.routines.map((routine) =>
        routine.id === routineId ? { ...routine, ...values } : routine,
      ),
    }));
  }

  function handleConfirm(): void {
    closeOverlay();
    onConfirm(plan);
  }

  return (
    <FormSheet
      title={t("title")}
      subtitle={fileName}
      isEdited={plan !== initialPlan}
      footer={<Button label={t("confirm")} onPress={handleConfirm} />}
    >
      <ImportTotals plan={plan} />
      <ImportAdjustments plan={plan} />
      {plan.routines.length > 0 && <ImportRoutineList plan={plan} onChange={updateRoutine} />}
    </FormSheet>
  );
}

export function EmptyImportSheet({ fileName }: { fileName: string }): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  return (
    <Sheet title={t("preview.nothingNewTitle")} subtitle={fileName}>
      <Text>{t("preview.nothingNew")}</Text>
      <Button label={t("common:actions.done")} onPress={closeOverlay} />
    </Sheet>
  );
}
