import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import type { DateOrder } from "@/import-export/import-data";
import { readImportFile } from "@/import-export/import-file";
import { isPlanEmpty, planImport, type ImportPlan } from "@/import-export/import-plan";
import type { PickedFile } from "@/services/files";

import { DateOrderSheet } from "./date-order-sheet";
import { ImportErrorSheet } from "./import-error-sheet";
import { EmptyImportSheet, ImportPreviewSheet } from "./import-preview-sheet";
import { LARGE_MUTATION_OPTIONS } from "./use-progress-mutation";

/** Picks and reads a file, then opens its preview or the reason that it cannot be imported. */
export function ChooseFileButton({
  onConfirm,
}: {
  onConfirm: (plan: ImportPlan) => void;
}): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "sources" });
  const { store } = useAccount();
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const readMutation = useMutation({
    ...LARGE_MUTATION_OPTIONS,
    async mutationFn({ file, dateOrder }: { file: PickedFile; dateOrder?: DateOrder }) {
      const data = await readImportFile(file, { today: store.getState().today, dateOrder });
      return planImport(store.getState(), data);
    },
  });

  function chooseFile(): void {
    files.pickFile().then((file) => file && readFile(file), showError);
  }

  function readFile(file: PickedFile, dateOrder?: DateOrder): void {
    readMutation.mutate(
      { file, dateOrder },
      { onSuccess: (plan) => showPlan(plan, file), onError: (error) => showError(error, file) },
    );
  }

  function showPlan(plan: ImportPlan, file: PickedFile): void {
    if (plan.ambiguousDate) {
      openOverlay(
        <DateOrderSheet date={plan.ambiguousDate} onSelect={(order) => readFile(file, order)} />,
      );
    } else if (isPlanEmpty(plan)) {
      openOverlay(<EmptyImportSheet fileName={file.name} />);
    } else {
      openOverlay(
        <ImportPreviewSheet fileName={file.name} initialPlan={plan} onConfirm={onConfirm} />,
      );
    }
  }

  function showError(error: Error, file?: PickedFile): void {
    openOverlay(<ImportErrorSheet error={error} fileName={file?.name} onChooseFile={chooseFile} />);
  }

  return (
    <Button
      icon="folder-open"
      label={t(readMutation.isPending ? "reading" : "choose")}
      isLoading={readMutation.isPending}
      onPress={chooseFile}
    />
  );
}
