import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OVERLAY_EXIT_MS, useCurrentOverlay } from "@/contexts/overlay-context";
import { useAndroidBack } from "@/hooks/use-android-back";

/** Fills the current overlay, and fades in and out with it. */
export function OverlayFade({ children }: { children: ReactNode }): ReactNode {
  const { isClosing } = useCurrentOverlay();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: OVERLAY_EXIT_MS }));
  }, [isClosing, opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}

/** A full-screen modal, shown with `useOpenOverlay`. */
export function ModalScreen({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { isClosing, closeOverlay } = useCurrentOverlay();
  useAndroidBack(closeOverlay, !isClosing);
  return (
    <OverlayFade>
      <View
        onAccessibilityEscape={closeOverlay}
        className="flex-1 bg-background"
        style={{ paddingTop: top }}
      >
        {children}
      </View>
    </OverlayFade>
  );
}
