import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { DateTimeRow } from "@/components/ui/date-time-row";
import { ListCard } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { listActiveRoutines } from "@/domain/habits/habits";
import { MAX_PAUSE_BACKDATE_DAYS, type PauseRange } from "@/domain/habits/pauses";
import type { Routine } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";
import { pauseRoutines } from "@/stores/routine-writes";

const DEFAULT_PAUSE_DAYS = 7;

export function PauseSheet({ routine }: { routine: Routine }): ReactNode {
  const { t } = useTranslation("today", { keyPrefix: "pause" });
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const today = useAccountState((state) => state.today);
  const [pausesAll, setPausesAll] = useState(false);
  const [pause, setPause] = useState<PauseRange>({ startDate: today, endDate: null });

  function handlePause(): void {
    const routines = pausesAll ? listActiveRoutines(store.getState().routines) : [routine];
    pauseRoutines(
      store,
      routines.map(({ id }) => id),
      pause,
    );
    closeOverlay();
    showToast({ message: t("confirmation") });
  }

  return (
    <Sheet title={t("title")} subtitle={t("message")}>
      <ChipGroup
        label={t("scope")}
        value={pausesAll}
        onChange={setPausesAll}
        choices={[
          { value: false, label: routine.name, ...getRoutineIcon(routine.kind) },
          { value: true, label: t("allRoutines"), icon: "albums", iconColor: "accent" },
        ]}
      />
      <ListCard>
        <DateTimeRow
          mode="date"
          icon="pause"
          title={t("from")}
          value={pause.startDate}
          minDate={addDays(today, -MAX_PAUSE_BACKDATE_DAYS)}
          maxDate={today}
          onChange={(startDate) => setPause({ ...pause, startDate })}
        />
        <SwitchRow
          icon="infinite"
          iconColor="daily"
          title={t("untilResumed")}
          isOn={pause.endDate === null}
          onChange={(isOn) =>
            setPause({ ...pause, endDate: isOn ? null : addDays(today, DEFAULT_PAUSE_DAYS - 1) })
          }
        />
        {pause.endDate !== null && (
          <DateTimeRow
            mode="date"
            icon="play"
            iconColor="success"
            title={t("until")}
            value={pause.endDate}
            minDate={today}
            onChange={(endDate) => setPause({ ...pause, endDate })}
          />
        )}
      </ListCard>
      <Button label={t("title")} onPress={handlePause} />
    </Sheet>
  );
}
