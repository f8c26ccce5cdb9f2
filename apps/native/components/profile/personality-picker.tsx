import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionCard } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Profile } from "@/domain/rows";

type Personality = Profile["coachPersonality"];

const PERSONALITIES = ["supportive", "balanced", "tough"] as const;

export const PERSONALITY_ICONS = {
  supportive: { name: "heart", color: "weekly" },
  balanced: { name: "compass", color: "accent" },
  tough: { name: "barbell", color: "streak" },
} as const;

export function PersonalityPicker({
  value,
  onChange,
}: {
  value: Personality;
  onChange: (personality: Personality) => void;
}): ReactNode {
  const { t } = useTranslation();
  return PERSONALITIES.map((personality) => {
    const name = t(`personalities.${personality}.name`);
    return (
      <OptionCard
        key={personality}
        label={name}
        isSelected={personality === value}
        onSelect={() => onChange(personality)}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          <IconTile {...PERSONALITY_ICONS[personality]} />
          <Text variant="row" className="flex-1">
            {name}
          </Text>
          {personality === value && <Icon name="checkmark-circle" color="accent" size={26} />}
        </View>
        <Text color="muted">{t(`personalities.${personality}.sample`)}</Text>
      </OptionCard>
    );
  });
}
