import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Checkbox } from "./checkbox";
import { ListRow } from "./list";

type Props = {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** The whole row toggles the checkbox, which is the only control that a screen reader finds. */
export function CheckboxRow({ title, subtitle, isChecked, onChange }: Props): ReactNode {
  const handleToggle = (): void => onChange(!isChecked);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={handleToggle}
      className="active:opacity-70"
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <View className="-m-2">
            <Checkbox label={title} isChecked={isChecked} onToggle={handleToggle} />
          </View>
        }
      />
    </Pressable>
  );
}
