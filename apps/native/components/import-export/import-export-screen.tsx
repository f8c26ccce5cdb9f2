import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { applyImportPlan, type ImportPlan } from "@/import-export/import-plan";

import { ChooseFileButton } from "./choose-file-button";
import { ExportSection } from "./export-section";
import { ImportSources } from "./import-sources";
import { ImportFailureView, ImportProgressView, ImportSuccessView } from "./import-status-views";
import { useProgressMutation } from "./use-progress-mutation";

export function ImportExportScreen(): ReactNode {
  const { t } = useTranslation(["importExport", "settings"]);
  return (
    <Screen hasBackButton overline={t("settings:sections.data")} title={t("title")}>
      <FirstSyncGate>
        <ImportExportBody />
      </FirstSyncGate>
    </Screen>
  );
}

function ImportExportBody(): ReactNode {
  const { store, syncEngine } = useAccount();
  const { device } = useServices();
  const { mutation, percent } = useProgressMutation(async (onProgress, plan: ImportPlan) => {
    await applyImportPlan(store, plan, onProgress);
    device.playHaptic("success");
  });

  switch (mutation.status) {
    case "pending":
      return <ImportProgressView percent={percent} />;
    case "success":
      return <ImportSuccessView plan={mutation.variables} onReset={mutation.reset} />;
    case "error":
      return <ImportFailureView onRetry={() => mutation.mutate(mutation.variables)} />;
    case "idle":
      return (
        <ScrollBody
          onRefresh={syncEngine.syncNow}
          footer={<ChooseFileButton onConfirm={mutation.mutate} />}
        >
          <ExportSection />
          <ImportSources />
        </ScrollBody>
      );
  }
}
