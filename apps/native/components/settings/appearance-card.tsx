import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard } from "@/components/ui/list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { updateProfile, type ProfileChanges } from "@/stores/profile-writes";

import { BackgroundRow } from "./background-row";
import { ThemeSwatches } from "./theme-swatches";

const COLOR_SCHEMES = ["system", "light", "dark"] as const;

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "appearance" });
  const { device } = useServices();
  const { store } = useAccount();
  const profile = useAccountState((state) => state.profile);

  function updateAppearance(changes: ProfileChanges): void {
    device.playHaptic("selection");
    updateProfile(store, changes);
  }

  return (
    <ListCard>
      <View className="gap-3.5 py-3.5">
        <SegmentedControl
          label={t("colorScheme")}
          choices={COLOR_SCHEMES.map((value) => ({ value, label: t(`colorSchemes.${value}`) }))}
          value={profile.colorScheme}
          onChange={(colorScheme) => updateAppearance({ colorScheme })}
        />
        <ThemeSwatches value={profile.theme} onChange={(theme) => updateAppearance({ theme })} />
      </View>
      <BackgroundRow />
    </ListCard>
  );
}
