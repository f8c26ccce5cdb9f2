import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext, type Toast } from "@/contexts/toast-context";

import { GUTTER } from "./scroll-body";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MESSAGE_DURATION_MS = 4_000;
const UNDO_DURATION_MS = 7_000;
// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 148;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn}
          style={{
            position: "absolute",
            left: GUTTER,
            right: GUTTER,
            bottom: bottom + BOTTOM_OFFSET,
            pointerEvents: toast.onUndo ? "auto" : "none",
          }}
        >
          <View className="min-h-[52px] flex-row items-center rounded-input bg-foreground shadow-lg">
            <Text
              role="alert"
              weight="semibold"
              color="background"
              numberOfLines={4}
              className="flex-1 px-[18px] py-3"
            >
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable onPress={handleUndo} className="min-h-11 justify-center px-[18px]">
                <Text weight="extrabold" color="background" className="underline">
                  {t("actions.undo")}
                </Text>
              </Touchable>
            )}
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}
