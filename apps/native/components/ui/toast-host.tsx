import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext, type Toast } from "@/contexts/toast-context";

import { Icon } from "./icon";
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
  const keyboardHeight = useKeyboardState((state) => state.height);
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
            bottom: Math.max(bottom + BOTTOM_OFFSET, keyboardHeight + GUTTER),
            alignItems: "center",
            pointerEvents: toast.onUndo ? "auto" : "none",
          }}
        >
          <View className="min-h-11 max-w-full flex-row items-center rounded-button bg-foreground pl-3.5 shadow-lg">
            <Icon name="information-circle" color="background" />
            <Text
              role="alert"
              weight="semibold"
              color="background"
              numberOfLines={4}
              className="shrink py-2.5 pr-4 pl-2 text-[14px] leading-[20px]"
            >
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable onPress={handleUndo} className="min-h-11 justify-center pr-4 pl-1">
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
