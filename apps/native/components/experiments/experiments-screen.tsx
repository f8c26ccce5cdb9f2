import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProNotice } from "@/components/paywall/pro-notice";
import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { ListCard, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { EmptyView } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { listExperiments, listUnfinishedExperiments, type Experiment } from "@/domain/experiments";

import { ExperimentCard } from "./experiment-card";
import { useOpenExperimentEditor } from "./use-open-experiment-editor";

const INTRODUCTION_STEPS = [
  { name: "choose", icon: "git-compare", color: "accent" },
  { name: "log", icon: "shuffle", color: "daily" },
  { name: "learn", icon: "sparkles", color: "success" },
] as const;

export function ExperimentsScreen(): ReactNode {
  const { t } = useTranslation("experiments");
  const { syncEngine } = useAccount();
  const openEditor = useOpenExperimentEditor();
  const experiments = useAccountState((state) => listExperiments(state.experiments));
  const unfinishedExperiments = useAccountState(listUnfinishedExperiments);
  const finishedExperiments = experiments.filter((row) => !unfinishedExperiments.includes(row));

  return (
    <Screen title={t("title")} overline={t("overline")}>
      <FirstSyncGate>
        <ScrollBody
          onRefresh={syncEngine.syncNow}
          footer={<Button icon="add" label={t("new")} onPress={openEditor} />}
        >
          <SyncBanner />
          <ProNotice feature="experiments" />
          {experiments.length === 0 && <ExperimentIntroduction />}
          <ExperimentSection title={t("sections.running")} experiments={unfinishedExperiments} />
          <ExperimentSection title={t("sections.done")} experiments={finishedExperiments} />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}

type SectionProps = { title: string; experiments: readonly Experiment[] };

function ExperimentSection({ title, experiments }: SectionProps): ReactNode {
  if (experiments.length === 0) return null;
  return (
    <TitledSection title={title}>
      {experiments.map((experiment) => (
        <ExperimentCard key={experiment.id} experiment={experiment} />
      ))}
    </TitledSection>
  );
}

function ExperimentIntroduction(): ReactNode {
  const { t } = useTranslation("experiments");
  return (
    <View className="grow justify-center gap-5">
      <EmptyView
        icon="flask"
        sideIcons={["cafe", "moon"]}
        title={t("empty.title")}
        message={t("empty.message")}
      />
      <ListCard>
        {INTRODUCTION_STEPS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`steps.${name}.title`)}
            subtitle={t(`steps.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </View>
  );
}
