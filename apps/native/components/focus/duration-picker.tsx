import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { PresetGrid } from "@/components/ui/preset-grid";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import { TIMED_PHASES, type TimedPhase } from "@/domain/focus/focus-timer";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_SETTINGS } from "@/stores/focus-writes";

const DURATION_FIELDS = {
  work: { name: "workMin", max: 180, presets: [1, 10, 15, 25, 45, 50, 60, 90] },
  break: { name: "breakMin", max: 60, presets: [1, 2, 3, 5, 10, 15, 20, 30] },
} as const;

export function DurationPicker({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const openOverlay = useOpenOverlay();
  const [settings] = useDeviceValue(FOCUS_SETTINGS);
  return (
    <View className="flex-row gap-2">
      {TIMED_PHASES.map((phase) => {
        const duration = t("common:shortDuration.minutes", {
          minutes: settings[DURATION_FIELDS[phase].name],
        });
        return (
          <Touchable
            key={phase}
            aria-label={`${t(`durationSheet.${phase}`)}, ${duration}`}
            disabled={isDisabled}
            onPress={() => openOverlay(<DurationSheet phase={phase} />)}
            className="flex-1"
          >
            <Card className="grow flex-row items-center py-3 pr-3.5">
              <View className="flex-1">
                <Text variant="section">{duration}</Text>
                <Text variant="caption" color="muted">
                  {t(`phases.${phase}`)}
                </Text>
              </View>
              {!isDisabled && <Icon name="chevron-expand" color="muted" size={18} />}
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

function DurationSheet({ phase }: { phase: TimedPhase }): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const [settings, setSettings] = useDeviceValue(FOCUS_SETTINGS);
  const { name, max, presets } = DURATION_FIELDS[phase];
  const inputProps = {
    label: t("durationSheet.minutes"),
    value: settings[name],
    onChange: (minutes: number) => setSettings({ ...settings, [name]: minutes }),
  };
  return (
    <Sheet title={t(`durationSheet.${phase}`)}>
      <PresetGrid
        columnCount={4}
        {...inputProps}
        choices={presets.map((minutes) => ({
          value: minutes,
          label: t("common:shortDuration.minutes", { minutes }),
        }))}
      />
      <ListCard>
        <ListRow
          title={inputProps.label}
          subtitle={t("durationSheet.range", { max })}
          trailing={<Stepper {...inputProps} min={1} max={max} />}
        />
      </ListCard>
      <Button label={t("common:actions.done")} onPress={closeOverlay} />
    </Sheet>
  );
}
