import { useDrawerStatus, type DrawerContentComponentProps } from "@react-navigation/drawer";
import { clsx } from "clsx";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { HeroCard } from "@/components/ui/hero-card";
import { ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { GUTTER } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { calculateLevelProgress } from "@/domain/progress/xp";

const DESTINATIONS = [
  { route: "(tabs)", name: "today", icon: "sunny", color: "accent", needsPro: false },
  { route: "goals", name: "goals", icon: "flag", color: "success", needsPro: false },
  { route: "focus", name: "focus", icon: "timer", color: "daily", needsPro: true },
  { route: "experiments", name: "experiments", icon: "flask", color: "weekly", needsPro: true },
  { route: "reviews", name: "reviews", icon: "stats-chart", color: "night", needsPro: true },
  { route: "capsules", name: "capsules", icon: "mail", color: "morning", needsPro: false },
  { route: "settings", name: "settings", icon: "settings", color: "muted", needsPro: false },
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation(["common", "paywall"]);
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const { isPro, hasLapsed, requirePro } = useProGate();

  function openDestination(destination: (typeof DESTINATIONS)[number]): void {
    const navigate = (): void =>
      router.navigate(destination.route === "(tabs)" ? "/" : `/${destination.route}`);
    navigation.closeDrawer();
    // After a lapse the screens open, so that past data stays readable.
    if (destination.needsPro && !hasLapsed) requirePro(destination.name, navigate);
    else navigate();
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top + GUTTER,
        paddingBottom: insets.bottom + GUTTER,
      }}
    >
      <DrawerProfile />
      <View className="flex-1 p-3">
        {DESTINATIONS.map((destination) => {
          const title = t(`navigation.${destination.name}`);
          const isSelected = state.routes[state.index]?.name === destination.route;
          return (
            <Touchable
              key={destination.route}
              role="link"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => openDestination(destination)}
              className={clsx("rounded-button px-2.5", isSelected && "bg-default")}
            >
              <ListRow
                title={title}
                icon={destination.icon}
                iconColor={destination.color}
                trailing={destination.needsPro && !isPro && <Badge text={t("pro")} />}
              />
            </Touchable>
          );
        })}
      </View>
      {!isPro && (
        <Touchable onPress={() => requirePro("general")} className="px-5">
          <HeroCard className="py-4">
            <Text variant="row" color="white">
              {t("paywall:title")}
            </Text>
            <Text variant="caption" weight="semibold" color="white">
              {t("navigation.proSubtitle")}
            </Text>
          </HeroCard>
        </Touchable>
      )}
    </ScrollView>
  );
}

function DrawerProfile(): ReactNode {
  const { t } = useTranslation();
  const name = useAccountState((state) => state.profile.displayName);
  const xp = useAccountState((state) => state.totalXp);
  const { level, earnedXp, requiredXp } = calculateLevelProgress(xp);
  return (
    <View className="gap-3.5 px-5 pb-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} color="accent" />
        <View className="flex-1">
          <Text variant="section" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t("levelAndXp", { level, xp })}
          </Text>
        </View>
      </View>
      <ProgressBar label={t("level", { level })} fraction={earnedXp / requiredXp} />
    </View>
  );
}
