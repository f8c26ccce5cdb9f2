import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "@/components/social/submit-button";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import type { Schemas } from "@/domain/rows";
import { useSocialMutation } from "@/hooks/use-social-data";

import { ChallengeGoalRow } from "./challenge-goal-row";
import { TaskPicker } from "./task-picker";
import { useChallengeFormatters } from "./use-challenge-formatters";

type Props = { inviteCode: string; preview: Schemas["ChallengePreview"] };

export function JoinSheet({ inviteCode, preview }: Props): ReactNode {
  const { t } = useTranslation("social");
  const { closeOverlay } = useCurrentOverlay();
  const [taskIds, setTaskIds] = useState<string[]>([]);
  const mutation = useSocialMutation(
    (api) => api.POST("/challenges/join", { body: { inviteCode, taskIds } }),
    () => {
      closeOverlay();
      router.push(`/challenges/${preview.id}`);
    },
  );
  const joinButton = (
    <SubmitButton label={t("join.submit")} mutation={mutation} onPress={mutation.mutate} />
  );

  return preview.scope === "all" ? (
    <Sheet title={preview.title}>
      <PreviewCard preview={preview} />
      {joinButton}
    </Sheet>
  ) : (
    <FormSheet title={preview.title} isEdited={taskIds.length > 0} footer={joinButton}>
      <PreviewCard preview={preview} />
      <TitledSection title={t("challengeTasks.title")}>
        <TaskPicker taskIds={taskIds} onChange={setTaskIds} />
      </TitledSection>
    </FormSheet>
  );
}

function PreviewCard({ preview }: Pick<Props, "preview">): ReactNode {
  const { t } = useTranslation("social");
  const { formatAmount } = useChallengeFormatters();
  const { metric, target, status, memberCount, maxMemberCount } = preview;
  return (
    <ListCard>
      <ChallengeGoalRow challenge={preview} />
      <ListRow
        icon="speedometer"
        title={t("join.target", { amount: formatAmount(metric, target) })}
        subtitle={t(status === "upcoming" ? "join.upcomingHint" : "join.activeHint")}
      />
      <ListRow
        icon="people"
        iconColor="daily"
        title={t("challenge.capacity", { memberCount, maxMemberCount })}
        subtitle={t("join.visibility")}
      />
    </ListCard>
  );
}
