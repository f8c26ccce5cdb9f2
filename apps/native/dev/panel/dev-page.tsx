import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenFrame } from "@/components/ui/screen";
import { GUTTER, ScrollBody } from "@/components/ui/scroll-body";
import { SheetHeader } from "@/components/ui/sheet";

export function DevPage({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="dialog" aria-label={title} style={StyleSheet.absoluteFill}>
      <ScreenFrame>
        <View style={{ paddingTop: GUTTER }}>
          <SheetHeader title={title} onClose={onClose} />
        </View>
        <ScrollBody>{children}</ScrollBody>
      </ScreenFrame>
    </View>
  );
}
