import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" size={17} />
      <Text variant="caption" weight="semibold" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
