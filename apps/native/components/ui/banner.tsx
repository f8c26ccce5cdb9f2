import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** A status line for a screen, such as being offline. */
export function Banner({
  icon,
  text,
  className,
}: {
  icon: IconName;
  text: string;
  className?: string;
}): ReactNode {
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={clsx(
        "flex-row items-center gap-2 rounded-2xl bg-default px-3.5 py-2.5",
        className,
      )}
    >
      <Icon name={icon} color="muted" size={18} />
      <Text variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
