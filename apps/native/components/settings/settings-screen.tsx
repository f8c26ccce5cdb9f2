import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { ListCard, ListRow } from "@/components/ui/list";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { HAS_REQUESTED_PERMISSION } from "@/stores/notification-values";

import { AboutSection } from "./about-section";
import { AppearanceCard } from "./appearance-card";
import { PermissionBanner } from "./permission-banner";
import { SignOutButton } from "./sign-out-button";
import { SyncStatusRow } from "./sync-status-row";
import { useSyncSummary } from "./use-sync-summary";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { syncEngine } = useAccount();
  const syncSummary = useSyncSummary();
  const { permission } = useNotificationPermission();
  // After a first refusal Android can prompt again, so `permission` is not yet "denied".
  const [hasRequestedPermission] = useDeviceValue(HAS_REQUESTED_PERMISSION);
  return (
    <Screen title={t("title")} overline={syncSummary}>
      <ScrollBody onRefresh={syncEngine.syncNow}>
        {(permission === "denied" || hasRequestedPermission) && <PermissionBanner />}
        <TitledSection title={t("sections.appearance")}>
          <AppearanceCard />
        </TitledSection>
        <AccountSection />
        <DataSection />
        <AboutSection />
        <SignOutButton />
        <View className="items-center gap-1 pt-2">
          <Logo size={32} />
          <Text variant="caption" color="muted">
            {t("version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}

function AccountSection(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const isPro = useAccountState((state) => state.isPro);
  return (
    <TitledSection title={t("sections.account")}>
      <ListCard>
        <ListRow
          icon="person"
          title={t("profile.title")}
          onPress={() => router.push("/settings/profile")}
        />
        <ListRow
          icon="notifications"
          iconColor="weekly"
          title={t("notifications.title")}
          onPress={() => router.push("/settings/notifications")}
        />
        <ListRow
          icon="star"
          iconColor="morning"
          title={t("links.subscription")}
          trailing={
            isPro ? (
              <Badge text={t("common:pro")} />
            ) : (
              <Badge color="muted" text={t("links.freePlan")} />
            )
          }
          onPress={() => router.push("/settings/subscription")}
        />
      </ListCard>
    </TitledSection>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation(["settings", "importExport"]);
  return (
    <TitledSection title={t("sections.data")}>
      <ListCard>
        <SyncStatusRow />
        <ListRow
          icon="swap-vertical"
          iconColor="success"
          title={t("importExport:title")}
          onPress={() => router.push("/settings/data")}
        />
        <ListRow
          icon="trash"
          iconColor="danger"
          title={t("deletion.title")}
          onPress={() => router.push("/settings/deletion")}
        />
      </ListCard>
    </TitledSection>
  );
}
