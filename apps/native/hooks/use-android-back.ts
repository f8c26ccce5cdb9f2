import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles the back button. Of several enabled callers, the one enabled last gets it. */
export function useAndroidBack(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
