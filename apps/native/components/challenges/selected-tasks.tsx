import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "@/components/social/submit-button";
import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListCard, ListRow } from "@/components/ui/list";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import type { Challenge } from "@/domain/social/challenges";
import { useSocialMutation } from "@/hooks/use-social-data";

import { TaskPicker } from "./task-picker";

type Props = { challenge: Challenge };

export function SelectedTasksCard({ challenge }: Props): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challengeTasks" });
  const openOverlay = useOpenOverlay();
  const titles = useAccountState((state) =>
    challenge.ownTaskIds.flatMap((id) => state.tasks[id]?.title ?? []),
  );
  const openSheet = (): void => openOverlay(<SelectedTasksSheet challenge={challenge} />);

  return challenge.ownTaskIds.length === 0 ? (
    <NoticeCard icon="alert-circle" title={t("noneTitle")}>
      <Text>{t("noneMessage")}</Text>
      <Button size="small" label={t("pick")} onPress={openSheet} />
    </NoticeCard>
  ) : (
    <ListCard>
      <ListRow
        icon="checkbox"
        title={t("title")}
        subtitle={titles.join(", ")}
        onPress={openSheet}
      />
    </ListCard>
  );
}

function SelectedTasksSheet({ challenge: { id, ownTaskIds } }: Props): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const [taskIds, setTaskIds] = useState(ownTaskIds);
  const mutation = useSocialMutation(
    (api) => api.PUT("/challenges/{id}/tasks", { params: { path: { id } }, body: { taskIds } }),
    closeOverlay,
  );
  return (
    <FormSheet
      title={t("challengeTasks.title")}
      subtitle={t("challengeTasks.recount")}
      isEdited={taskIds !== ownTaskIds}
      footer={
        <SubmitButton
          label={t("common:actions.save")}
          mutation={mutation}
          onPress={mutation.mutate}
        />
      }
    >
      <TaskPicker taskIds={taskIds} onChange={setTaskIds} />
    </FormSheet>
  );
}
