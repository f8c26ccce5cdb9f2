import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { RoutineEditor } from "@/components/routines/routine-editor";
import { Button } from "@/components/ui/button";
import { ScrollBody } from "@/components/ui/scroll-body";
import { SectionTitle, TitledSection } from "@/components/ui/section";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { findCurrentRoutine, isPlannedOn, listLastNightRoutines } from "@/domain/habits/day-plan";
import { groupRoutines, listActiveRoutines } from "@/domain/habits/habits";
import { findAbsence } from "@/domain/habits/pauses";
import type { Routine } from "@/domain/rows";
import { addDays, type IsoDate } from "@/domain/time/dates";

import { NotTodaySection } from "./not-today-section";
import { RoutineCard } from "./routine-card";
import { TodayHero } from "./today-hero";
import { TodayNotice } from "./today-notice";
import { useTimezoneNotice } from "./use-timezone-notice";

export function RoutineList({ today }: { today: IsoDate }): ReactNode {
  const { t } = useTranslation(["today", "common", "editors"]);
  const { store, syncEngine } = useAccount();
  const openOverlay = useOpenOverlay();
  const { height } = useWindowDimensions();
  const activeRoutines = useAccountState((state) => listActiveRoutines(state.routines));
  const lastNightRoutines = useAccountState(listLastNightRoutines);
  const plannedRoutines = activeRoutines.filter((routine) => isPlannedOn(routine, today));
  const hasTimezoneNotice = useTimezoneNotice() !== null;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasInitialPosition = useRef(false);

  /** Opens the list at the current routine, unless that is in view or an urgent notice is. */
  function handleRoutineLayout(routine: Routine, { nativeEvent }: LayoutChangeEvent): void {
    if (hasInitialPosition.current) return;
    const currentRoutine = findCurrentRoutine(store.getState()) ?? plannedRoutines[0];
    if (routine.id !== currentRoutine?.id) return;
    hasInitialPosition.current = true;
    if (hasTimezoneNotice || findAbsence(store.getState())) return;
    if (routine !== plannedRoutines[0] && nativeEvent.layout.y > height / 2) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  return (
    <ScrollBody hasFloatingButton scrollRef={scrollRef} onRefresh={syncEngine.syncNow}>
      <TodayHero />
      {lastNightRoutines.length > 0 && (
        <TitledSection title={t("lastNight")}>
          {lastNightRoutines.map((routine) => (
            <RoutineCard key={routine.id} routine={routine} date={addDays(today, -1)} />
          ))}
        </TitledSection>
      )}
      <TodayNotice />
      {groupRoutines(plannedRoutines).flatMap(({ group, routines }) =>
        routines.map((routine, index) => (
          <View
            key={routine.id}
            role="group"
            aria-label={t(`common:routineKinds.${group}`)}
            onLayout={(event) => handleRoutineLayout(routine, event)}
            className="gap-2"
          >
            {index === 0 && <SectionTitle>{t(`common:routineKinds.${group}`)}</SectionTitle>}
            <RoutineCard
              routine={routine}
              date={today}
              isDeferred={lastNightRoutines.includes(routine)}
            />
          </View>
        )),
      )}
      <NotTodaySection
        routines={activeRoutines.filter((routine) => !isPlannedOn(routine, today))}
        today={today}
        isInitiallyExpanded={plannedRoutines.length === 0}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t("editors:routine.newTitle")}
        onPress={() => openOverlay(<RoutineEditor />)}
      />
    </ScrollBody>
  );
}
