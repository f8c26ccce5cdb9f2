import { clsx } from "clsx";
import { Switch } from "heroui-native/switch";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "./list";
import { Touchable } from "./touchable";

type Props = Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconColor"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const indicator = (
    <View aria-hidden style={{ pointerEvents: "none" }}>
      <Switch
        isSelected={isOn}
        tabIndex={-1}
        isAnimatedStyleActive={false}
        style={{ width: 50, height: 30 }}
        className={isOn ? "bg-accent" : "bg-muted/50"}
      >
        <Switch.Thumb
          isAnimatedStyleActive={false}
          style={{ width: 24, height: 24 }}
          className={clsx("bg-white", isOn ? "translate-x-[21px]" : "translate-x-px")}
        />
      </Switch>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
