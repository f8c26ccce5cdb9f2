import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** Hidden from screen readers, because the chart's own labels give the same information. */
export function Legend({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx("flex-row flex-wrap justify-center gap-x-3 gap-y-1.5", className)}
    >
      {children}
    </View>
  );
}

export function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      {children}
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
