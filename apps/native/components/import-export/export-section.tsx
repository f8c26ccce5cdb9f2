import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/contexts/account-context";
import { useFormatters, useServices } from "@/contexts/services-context";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import { createExportArchive } from "@/import-export/export-archive";
import type { SharedFile } from "@/services/sharing";

import { LARGE_MUTATION_OPTIONS, useProgressMutation } from "./use-progress-mutation";

const EXPORT_CONTENTS = [
  { format: "pdf", icon: "document-text" },
  { format: "csv", icon: "grid" },
  { format: "json", icon: "archive" },
] as const;

export function ExportSection(): ReactNode {
  const { t } = useTranslation("importExport");
  const account = useAccount();
  const { files, sharing } = useServices();
  const { formatDate } = useFormatters();
  const { mutation: exportMutation, percent } = useProgressMutation((onProgress) =>
    createExportArchive(account, { t, formatDate, renderPdf: files.renderPdf, onProgress }),
  );
  // Nothing waits for this one, because iOS may never resolve a share that the user cancels.
  const shareMutation = useMutation({
    ...LARGE_MUTATION_OPTIONS,
    mutationFn: (file: SharedFile) => sharing.shareFile(file),
  });
  const archive = exportMutation.data;

  function startExport(): void {
    shareMutation.reset();
    exportMutation.mutate(undefined, { onSuccess: ({ file }) => shareMutation.mutate(file) });
  }

  return (
    <>
      <ExportHero>
        {exportMutation.isPending ? (
          <ExportProgress percent={percent} />
        ) : (
          <Button
            variant="onHero"
            icon="download"
            label={t("export.start")}
            onPress={startExport}
          />
        )}
      </ExportHero>
      {(exportMutation.isError || shareMutation.isError) && (
        <ErrorBanner text={t("export.failed")} />
      )}
      {archive && !shareMutation.isError && (
        <ListCard>
          <ListRow
            icon="checkmark-circle"
            iconColor="success"
            title={t("export.ready")}
            subtitle={archive.file.name}
            trailing={
              <IconButton
                icon="share-outline"
                label={t("export.share")}
                onPress={() => shareMutation.mutate(archive.file)}
              />
            }
          />
        </ListCard>
      )}
      {archive?.hasSocialData === false && (
        <Banner icon="cloud-offline-outline" text={t("export.withoutSocial")} />
      )}
    </>
  );
}

function ExportHero({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "export" });
  return (
    <HeroCard className="gap-4">
      <View className="gap-1">
        <Text variant="overline" color="white">
          {t("overline")}
        </Text>
        <Text role="heading" variant="headline" color="white">
          {t("title")}
        </Text>
      </View>
      <View className="gap-2">
        {EXPORT_CONTENTS.map(({ format, icon }) => (
          <View key={format} className="flex-row items-center gap-2.5">
            <Icon name={icon} color="white" size={17} />
            <Text color="white" className="flex-1">
              {t(format)}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </HeroCard>
  );
}

function ExportProgress({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatPercent } = useNumberFormatters();
  return (
    <View className="min-h-14 justify-center gap-2">
      <Text weight="bold" color="white">
        {joinDetails([t("export.progress"), formatPercent(percent)])}
      </Text>
      <ProgressBar label={t("export.progress")} fraction={percent / 100} color="white" />
    </View>
  );
}
