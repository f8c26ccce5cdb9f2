import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { FocusSound } from "@/domain/focus/focus-sessions";
import { getFocusStatus } from "@/domain/focus/focus-timer";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_SETTINGS, FOCUS_TIMER } from "@/stores/focus-writes";

import { SOUND_CONFIGS } from "./sounds";

export function useAmbientSound(isTimerRunning: boolean): void {
  const { t } = useTranslation("focus");
  const { ambientPlayer } = useServices();
  const { store, deviceValues } = useAccount();
  const showToast = useShowToast();
  const [{ sound, volumePercent }] = useDeviceValue(FOCUS_SETTINGS);
  // Squared, so that equal steps sound about equally far apart.
  const volume = volumePercent ** 2 / 100 ** 2;

  function shouldStop(): boolean {
    const timer = deviceValues.getValue(FOCUS_TIMER);
    return !timer || !getFocusStatus(timer, store.clock.getNow()).isRunning;
  }

  const playSound = useEffectEvent((name: FocusSound) => {
    const { asset } = SOUND_CONFIGS[name];
    if (asset === null) return;
    ambientPlayer
      .playLoop({ asset, title: t(`sounds.${name}`), volume, shouldStop })
      .catch(() => showToast({ message: t("soundFailed") }));
  });

  useEffect(() => {
    if (!isTimerRunning) return;
    playSound(sound);
    return ambientPlayer.stopLoop;
  }, [ambientPlayer, isTimerRunning, sound]);

  useEffect(() => {
    ambientPlayer.setVolume(volume);
  }, [ambientPlayer, volume]);
}
