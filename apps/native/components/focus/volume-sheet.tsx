import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import { FOCUS_SETTINGS } from "@/stores/focus-writes";

const VOLUME_PERCENTS = [20, 40, 60, 80, 100];

export function VolumeSheet(): ReactNode {
  const { t } = useTranslation("focus", { keyPrefix: "volume" });
  const { formatPercent } = useNumberFormatters();
  const [settings, setSettings] = useDeviceValue(FOCUS_SETTINGS);
  return (
    <Sheet title={t("title")} subtitle={t("subtitle")}>
      <Card role="radiogroup" aria-label={t("title")} className="flex-row px-3.5">
        {VOLUME_PERCENTS.map((percent) => (
          <Touchable
            key={percent}
            role="radio"
            aria-checked={percent === settings.volumePercent}
            onPress={() => setSettings({ ...settings, volumePercent: percent })}
            className="flex-1 justify-end gap-2 px-1"
          >
            <View
              className={clsx(
                "rounded-[10px]",
                percent <= settings.volumePercent ? "bg-accent" : "bg-default",
              )}
              style={{ height: percent }}
            />
            <Text
              variant="caption"
              weight="bold"
              color={percent === settings.volumePercent ? "foreground" : "muted"}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {formatPercent(percent)}
            </Text>
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}
