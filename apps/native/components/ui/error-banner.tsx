import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "./field-error";

/** A failure that concerns a whole screen or action, and no single field. */
export function ErrorBanner({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-2xl border border-danger/40 bg-surface p-2.5">
      <FieldError message={text} />
    </View>
  );
}
