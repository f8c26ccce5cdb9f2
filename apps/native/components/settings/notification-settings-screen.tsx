import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { ListCard } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import { REMINDERS_ENABLED } from "@/stores/device-settings";
import { updateProfile } from "@/stores/profile-writes";

import { PermissionBanner } from "./permission-banner";

const QUIET_HOURS = { start: "22:00", end: "07:00" };

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { formatTime } = useFormatters();
  const { store } = useAccount();
  const profile = useAccountState((state) => state.profile);
  const [areRemindersEnabled, setRemindersEnabled] = useDeviceValue(REMINDERS_ENABLED);
  const quietHours = { start: formatTime(QUIET_HOURS.start), end: formatTime(QUIET_HOURS.end) };

  return (
    <Screen hasBackButton title={t("notifications.title")} overline={t("title")}>
      <ScrollBody>
        <PermissionBanner />
        <TitledSection title={t("notifications.deviceSection")}>
          <ListCard>
            <SwitchRow
              icon="alarm"
              iconColor="daily"
              title={t("notifications.reminders")}
              subtitle={t("notifications.remindersHint")}
              isOn={areRemindersEnabled}
              onChange={setRemindersEnabled}
            />
          </ListCard>
        </TitledSection>
        <TitledSection title={t("notifications.coachSection")}>
          <ListCard>
            <SwitchRow
              icon="flame"
              iconColor="streak"
              title={t("notifications.streakRisk")}
              subtitle={t("notifications.streakRiskHint")}
              isOn={profile.notifyStreakRisk}
              onChange={(notifyStreakRisk) => updateProfile(store, { notifyStreakRisk })}
            />
            <SwitchRow
              icon="trophy"
              iconColor="morning"
              title={t("notifications.progress")}
              subtitle={t("notifications.progressHint")}
              isOn={profile.notifyProgress}
              onChange={(notifyProgress) => updateProfile(store, { notifyProgress })}
            />
          </ListCard>
        </TitledSection>
        <Banner icon="moon" text={t("notifications.limits", quietHours)} />
      </ScrollBody>
    </Screen>
  );
}
