import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { OptionCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SectionTitle } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { AMBIENT_SOUNDS } from "@/domain/focus/focus-sessions";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_SETTINGS } from "@/stores/focus-writes";

import { SOUND_CONFIGS } from "./sounds";

export function SoundPicker(): ReactNode {
  const { t } = useTranslation("focus");
  const [settings, setSettings] = useDeviceValue(FOCUS_SETTINGS);
  const isSilent = settings.sound === "silence";
  return (
    <View role="radiogroup" aria-label={t("sound")}>
      <View className="flex-row items-center justify-between">
        <SectionTitle>{t("sound")}</SectionTitle>
        <Touchable
          role="radio"
          aria-label={t("sounds.silence")}
          aria-checked={isSilent}
          onPress={() => setSettings({ ...settings, sound: "silence" })}
          className="min-h-11 justify-center"
        >
          <Badge
            icon={isSilent ? "checkmark" : SOUND_CONFIGS.silence.icon}
            color={isSilent ? "accent" : "muted"}
            text={t("sounds.silence")}
          />
        </Touchable>
      </View>
      <View className="flex-row gap-1.5">
        {AMBIENT_SOUNDS.map((sound) => (
          <OptionCard
            key={sound}
            label={t(`sounds.${sound}`)}
            isSelected={sound === settings.sound}
            onSelect={() => setSettings({ ...settings, sound })}
            className="min-h-[84px] flex-1 items-center justify-center gap-1.5 p-0"
          >
            <Icon name={SOUND_CONFIGS[sound].icon} color={SOUND_CONFIGS[sound].color} size={28} />
            <Text
              variant="caption"
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-[11px] leading-[18px]"
            >
              {t(`sounds.${sound}`)}
            </Text>
          </OptionCard>
        ))}
      </View>
    </View>
  );
}
