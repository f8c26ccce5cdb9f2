import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PersonalityPicker } from "@/components/profile/personality-picker";
import { PrivacySwitches } from "@/components/profile/privacy-switches";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Avatar } from "@/components/ui/avatar";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { describeTimezone } from "@/domain/time/timezones";
import { changeTimezone, updateProfile } from "@/stores/profile-writes";

import { NameEditor, TimezoneEditor } from "./profile-editors";

export function ProfileSettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "social"]);
  const { store } = useAccount();
  const profile = useAccountState((state) => state.profile);
  return (
    <Screen hasBackButton title={t("profile.title")} overline={t("title")}>
      <ScrollBody>
        <SyncBanner />
        <ProfileDetailsCard />
        <TitledSection title={t("profile.privacy")}>
          <PrivacySwitches
            values={profile}
            onChange={(field, isOn) => updateProfile(store, { [field]: isOn })}
          />
          <ListCard>
            <ListRow
              icon="ban"
              iconColor="danger"
              title={t("social:blocked.title")}
              onPress={() => router.push("/settings/blocked")}
            />
          </ListCard>
        </TitledSection>
        <TitledSection title={t("profile.personality")}>
          <PersonalityPicker
            value={profile.coachPersonality}
            onChange={(coachPersonality) => updateProfile(store, { coachPersonality })}
          />
        </TitledSection>
      </ScrollBody>
    </Screen>
  );
}

function ProfileDetailsCard(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "profile" });
  const { formatTime } = useFormatters();
  const { store } = useAccount();
  const openOverlay = useOpenOverlay();
  const profile = useAccountState((state) => state.profile);
  const localTime = useAccountState((state) => state.localTime);

  const nameEditor = (
    <NameEditor
      initialValue={profile.displayName}
      onSave={(displayName) => updateProfile(store, { displayName })}
    />
  );
  const timezoneEditor = (
    <TimezoneEditor
      initialValue={profile.timezone}
      onSave={(timezone) => changeTimezone(store, timezone)}
    />
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={profile.displayName} color="accent" />}
        title={t("name")}
        subtitle={profile.displayName}
        onPress={() => openOverlay(nameEditor)}
      />
      <ListRow
        icon="earth"
        iconColor="success"
        title={t("timezone")}
        subtitle={joinDetails([describeTimezone(profile.timezone).city, formatTime(localTime)])}
        onPress={() => openOverlay(timezoneEditor)}
      />
    </ListCard>
  );
}
