import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import {
  countFocusMinutes,
  parseFocusSound,
  type FocusDay,
  type FocusSession,
} from "@/domain/focus/focus-sessions";
import { getLocalTime } from "@/domain/time/dates";
import { useDayFormatters } from "@/hooks/use-day-formatters";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";
import { deleteFocusSession, FOCUS_TIMER, restoreFocusSession } from "@/stores/focus-writes";

import { SOUND_CONFIGS } from "./sounds";

export function FocusDaySection({ day }: { day: FocusDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormatters();
  const { formatMinutes } = useDurationFormatters();
  const today = useAccountState((state) => state.today);
  const dateText = day.date === today ? t("days.today") : formatDay(day.date, "weekdayAndDate");
  return (
    <View className="pt-3.5">
      <TitledSection title={joinDetails([dateText, formatMinutes(day.minuteCount)])}>
        <ListCard>
          {day.sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListCard>
      </TitledSection>
    </View>
  );
}

function SessionRow({ session }: { session: FocusSession }): ReactNode {
  const { t } = useTranslation("focus");
  const { store } = useAccount();
  const { formatTime } = useFormatters();
  const { formatMinutes } = useDurationFormatters();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const timezone = useAccountState((state) => state.profile.timezone);
  const { workMin, breakMin, completedCycles, startedAt } = session;
  const [timer] = useDeviceValue(FOCUS_TIMER);
  // An open session cannot be deleted, because its next cycle would restore it.
  const isOpen = timer?.sessionId === session.id;
  const sound = parseFocusSound(session.sound);
  const title = t("history.cycles", { count: completedCycles });

  function handleDelete(): void {
    deleteFocusSession(store, session);
    showToast({ message: t("history.deleted"), onUndo: () => restoreFocusSession(store, session) });
  }

  const menu = (
    <MenuSheet title={title} subtitle={t("history.pattern", { workMin, breakMin })}>
      <MenuItem
        icon="trash"
        iconColor="danger"
        title={t("history.delete")}
        onPress={handleDelete}
      />
    </MenuSheet>
  );
  return (
    <ListRow
      icon={SOUND_CONFIGS[sound].icon}
      iconColor={SOUND_CONFIGS[sound].color}
      title={title}
      subtitle={joinDetails([
        formatTime(getLocalTime(startedAt, timezone)),
        t(isOpen ? "history.inProgress" : `sounds.${sound}`),
      ])}
      trailing={<Text weight="bold">{formatMinutes(countFocusMinutes(session))}</Text>}
      onPress={isOpen ? undefined : () => openOverlay(menu)}
    />
  );
}
