import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { ProgressRing } from "@/components/ui/progress";
import { ScrollBody, type ScrollBodyProps } from "@/components/ui/scroll-body";
import { CenteredMessage, EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import type { ImportPlan } from "@/import-export/import-plan";

function CenteredBody({ children, footer }: ScrollBodyProps): ReactNode {
  return (
    <ScrollBody footer={footer}>
      <View className="grow justify-center gap-6 pb-8">{children}</View>
    </ScrollBody>
  );
}

export function ImportProgressView({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatPercent } = useNumberFormatters();
  return (
    <CenteredBody>
      <View
        accessible
        role="progressbar"
        aria-label={t("import.progressTitle")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="items-center"
      >
        <ProgressRing fraction={percent / 100} size={184} thickness={14} color="accent">
          <Text variant="display">{formatPercent(percent)}</Text>
        </ProgressRing>
      </View>
      <CenteredMessage title={t("import.progressTitle")} message={t("import.progress")} />
    </CenteredBody>
  );
}

export function ImportSuccessView({
  plan,
  onReset,
}: {
  plan: ImportPlan;
  onReset: () => void;
}): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const footer = (
    <>
      <SyncBanner />
      <Button label={t("common:actions.goToToday")} onPress={() => router.dismissTo("/")} />
      <Button variant="text" label={t("import.another")} onPress={onReset} />
    </>
  );
  return (
    <CenteredBody footer={footer}>
      <EmptyView
        sideIcons={["calendar", "checkmark-done"]}
        title={t("import.doneTitle")}
        message={t("import.done", {
          tasks: t("taskCount", { count: plan.tasks.length }),
          completions: t("completionCount", { count: plan.doneCount }),
        })}
      />
    </CenteredBody>
  );
}

export function ImportFailureView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  return (
    <CenteredBody
      footer={<Button icon="refresh" label={t("common:actions.retry")} onPress={onRetry} />}
    >
      <EmptyView
        icon="alert-circle"
        iconColor="danger"
        title={t("import.failedTitle")}
        message={t("import.failed")}
      />
    </CenteredBody>
  );
}
