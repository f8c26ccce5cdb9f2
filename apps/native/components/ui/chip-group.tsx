import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { ColorName } from "@/theme/palette";

import { Icon, type IconName } from "./icon";
import { GUTTER } from "./scroll-body";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type Choice<Value> = { value: Value; label: string; icon?: IconName; iconColor?: ColorName };

export type ChoiceGroupProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A radio group of chips that wraps onto further lines. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={clsx(
              "min-h-11 max-w-[280px] flex-row items-center gap-1.5 rounded-2xl border px-3.5",
              isSelected ? "border-foreground bg-foreground" : "border-border bg-surface",
            )}
          >
            {choice.icon && (
              <Icon
                name={choice.icon}
                size={16}
                color={isSelected ? "background" : choice.iconColor}
              />
            )}
            <Text
              weight="semibold"
              color={isSelected ? "background" : "foreground"}
              numberOfLines={1}
              className="shrink"
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A chip group on one line, which scrolls to the edges of the screen. */
export function ScrollingChipGroup<Value>(props: ChoiceGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}
