import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ChoiceGroupProps } from "./chip-group";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-input bg-default px-1">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            className="shrink grow py-1"
          >
            <View
              // Android drops the radius of a flattened view that later gains a background.
              collapsable={false}
              className={clsx(
                "min-h-9 items-center justify-center rounded-tile px-1.5",
                isSelected && "bg-segment shadow-sm",
              )}
            >
              <Text
                weight={isSelected ? "bold" : "semibold"}
                color={isSelected ? "foreground" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-[14px] leading-[20px]"
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
