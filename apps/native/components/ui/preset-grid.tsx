import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { OptionCard } from "./card";
import type { ChoiceGroupProps } from "./chip-group";
import { Text } from "./text";

// One more cell of this basis would overflow a row by its gaps, so the row wraps there.
const BASIS_BY_COLUMN_COUNT = { 3: "basis-1/4", 4: "basis-1/5" };

type Props<Value> = ChoiceGroupProps<Value> & { columnCount: 3 | 4 };

/** A radio group of short values in equal columns. `choices` must fill its last row. */
export function PresetGrid<Value>({
  label,
  choices,
  value,
  onChange,
  columnCount,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <OptionCard
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          onSelect={() => onChange(choice.value)}
          className={clsx("min-h-11 grow justify-center p-0", BASIS_BY_COLUMN_COUNT[columnCount])}
        >
          <Text weight="semibold" className="text-center">
            {choice.label}
          </Text>
        </OptionCard>
      ))}
    </View>
  );
}
