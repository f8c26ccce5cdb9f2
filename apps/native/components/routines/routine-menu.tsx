import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaskEditor } from "@/components/tasks/task-editor";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listSkippableTasks } from "@/domain/habits/day-plan";
import { listPausedRoutineIds } from "@/domain/habits/pauses";
import type { Routine } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";
import { useSkipDay } from "@/hooks/use-skip-day";
import { resumeRoutines } from "@/stores/routine-writes";

import { PauseSheet } from "./pause-sheet";
import { RoutineEditor } from "./routine-editor";

export function RoutineMenu({ routine, date }: { routine: Routine; date: IsoDate }): ReactNode {
  const { t } = useTranslation(["today", "editors"]);
  const { store } = useAccount();
  const openOverlay = useOpenOverlay();
  const skipDay = useSkipDay();
  const canSkipDay = useAccountState((state) => listSkippableTasks(state, date).length > 0);
  const pausedIds = useAccountState(listPausedRoutineIds);

  return (
    <MenuSheet title={routine.name}>
      <MenuItem
        icon="add"
        title={t("addTask")}
        onPress={() => openOverlay(<TaskEditor routineId={routine.id} />)}
      />
      <MenuItem
        icon="pencil"
        iconColor="daily"
        title={t("editors:routine.editTitle")}
        onPress={() => openOverlay(<RoutineEditor routine={routine} />)}
      />
      {pausedIds.includes(routine.id) ? (
        <MenuItem
          icon="play"
          iconColor="success"
          title={t("routine.resume")}
          onPress={() => resumeRoutines(store, [routine.id])}
        />
      ) : (
        <MenuItem
          icon="pause"
          iconColor="night"
          title={t("routine.pause")}
          subtitle={t("routine.pauseHint")}
          onPress={() => openOverlay(<PauseSheet routine={routine} />)}
        />
      )}
      {pausedIds.length > 1 && (
        <MenuItem
          icon="play-forward"
          iconColor="success"
          title={t("routine.resumeAll")}
          onPress={() => resumeRoutines(store, pausedIds)}
        />
      )}
      {canSkipDay && (
        <MenuItem
          icon="play-skip-forward"
          iconColor="morning"
          title={t("routine.skipDay")}
          subtitle={t("routine.skipDayHint")}
          onPress={() => skipDay(date)}
        />
      )}
    </MenuSheet>
  );
}
