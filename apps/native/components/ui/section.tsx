import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="muted" className="px-1 pt-1">
      {children}
    </Text>
  );
}

export function TitledSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
