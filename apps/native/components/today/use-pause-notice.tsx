import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { listActiveRoutines } from "@/domain/habits/habits";
import { listPausedRoutineIds } from "@/domain/habits/pauses";
import { resumeRoutines } from "@/stores/routine-writes";

export function usePauseNotice(): ReactNode {
  const { t } = useTranslation("today");
  const { store } = useAccount();
  const pausedIds = useAccountState(listPausedRoutineIds);
  const routineCount = useAccountState((state) => listActiveRoutines(state.routines).length);
  if (pausedIds.length < routineCount) return null;

  return (
    <NoticeCard icon="pause" title={t("notices.pause.title")}>
      <Text>{t("notices.pause.message")}</Text>
      <Button
        size="small"
        label={t("routine.resumeAll")}
        onPress={() => resumeRoutines(store, pausedIds)}
      />
    </NoticeCard>
  );
}
