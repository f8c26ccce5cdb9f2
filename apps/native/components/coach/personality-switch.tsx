import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { PERSONALITY_ICONS, PersonalityPicker } from "@/components/profile/personality-picker";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import { updateProfile } from "@/stores/profile-writes";

// In a narrower window, the name would wrap the screen's title.
const MIN_WIDTH_FOR_NAME = 360;

export function PersonalitySwitch(): ReactNode {
  const { t } = useTranslation(["coach", "common"]);
  const { width, fontScale } = useWindowDimensions();
  const openOverlay = useOpenOverlay();
  const personality = useAccountState((state) => state.profile.coachPersonality);
  const name = t(`common:personalities.${personality}.name`);
  return (
    <Touchable
      aria-label={t("personality.label", { name })}
      onPress={() => openOverlay(<PersonalitySheet />)}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3"
    >
      <Icon {...PERSONALITY_ICONS[personality]} size={18} />
      {width / fontScale >= MIN_WIDTH_FOR_NAME && <Text weight="semibold">{name}</Text>}
      <Icon name="chevron-down" size={15} />
    </Touchable>
  );
}

function PersonalitySheet(): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "personality" });
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const personality = useAccountState((state) => state.profile.coachPersonality);
  return (
    <Sheet title={t("title")} subtitle={t("subtitle")}>
      <PersonalityPicker
        value={personality}
        onChange={(coachPersonality) => {
          updateProfile(store, { coachPersonality });
          closeOverlay();
        }}
      />
    </Sheet>
  );
}
