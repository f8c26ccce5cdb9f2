import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/contexts/services-context";
import { ALL_WEEKDAYS } from "@/domain/time/dates";

import { lacksWeekday, type WeeklySchedule } from "./routine-form";
import { RoutineKindField } from "./routine-kind-field";

const MODES = ["chosenDays", "timesAWeek"] as const;

type Props<Value> = { value: Value; onChange: (value: Value) => void };

export function WeeklyScheduleField({ value, onChange }: Props<WeeklySchedule>): ReactNode {
  const { t } = useTranslation("editors", { keyPrefix: "routine" });
  return (
    <>
      <TitledSection title={t("frequency")}>
        <SegmentedControl
          label={t("frequency")}
          choices={MODES.map((mode) => ({ value: mode, label: t(mode) }))}
          value={value.mode}
          onChange={(mode) => onChange({ ...value, mode })}
        />
        {value.mode === "chosenDays" ? (
          <WeekdayToggles
            value={value.weekdays}
            onChange={(weekdays) => onChange({ ...value, weekdays })}
          />
        ) : (
          <ListCard>
            <ListRow
              title={t("timesAWeek")}
              subtitle={t("timesHint")}
              trailing={
                <Stepper
                  label={t("timesAWeek")}
                  min={1}
                  max={6}
                  value={value.timesPerWeek}
                  onChange={(timesPerWeek) => onChange({ ...value, timesPerWeek })}
                />
              }
            />
          </ListCard>
        )}
        {lacksWeekday(value) && <FieldError message={t("noWeekday")} />}
      </TitledSection>
      <RoutineKindField
        title={t("displayGroup")}
        value={value.displayGroup}
        onChange={(displayGroup) => onChange({ ...value, displayGroup })}
      />
    </>
  );
}

function WeekdayToggles({ value, onChange }: Props<number[]>): ReactNode {
  const { formatWeekday } = useFormatters();
  return (
    <View className="-mx-0.5 flex-row">
      {ALL_WEEKDAYS.map((weekday) => {
        const isChecked = value.includes(weekday);
        const toggled = isChecked
          ? value.filter((other) => other !== weekday)
          : [...value, weekday].sort((a, b) => a - b);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, "weekday")}
            aria-checked={isChecked}
            onPress={() => onChange(toggled)}
            className="flex-1 px-0.5"
          >
            <View
              className={clsx(
                "h-11 items-center justify-center rounded-tile",
                isChecked ? "bg-accent" : "border border-border bg-surface",
              )}
            >
              <Text weight="bold" color={isChecked ? "onAccent" : "muted"}>
                {formatWeekday(weekday, "narrowWeekday")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
