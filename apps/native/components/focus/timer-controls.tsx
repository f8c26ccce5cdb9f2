import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import { endFocusSession, setFocusPaused } from "@/stores/focus-writes";

import type { LiveFocusTimer } from "./use-focus-timer";
import { VolumeSheet } from "./volume-sheet";

type Action = { icon: IconName; label: string; onPress: () => void };

type Props = { timer: LiveFocusTimer | null; onStart: () => void };

export function TimerControls({ timer, onStart }: Props): ReactNode {
  const { t } = useTranslation("focus");
  const account = useAccount();
  const openOverlay = useOpenOverlay();

  function getPrimaryAction(): Action {
    if (!timer || timer.phase === "finished") {
      const label = t(timer ? "controls.startNext" : "controls.start");
      return { icon: "play", label, onPress: onStart };
    }
    return timer.isPaused
      ? { icon: "play", label: t("controls.resume"), onPress: () => setFocusPaused(account, false) }
      : { icon: "pause", label: t("controls.pause"), onPress: () => setFocusPaused(account, true) };
  }

  function confirmStop(): void {
    openOverlay(
      <ConfirmationSheet
        title={t("stop.title")}
        message={t("stop.message")}
        confirmLabel={t("stop.confirm")}
        cancelLabel={t("stop.cancel")}
        onConfirm={() => endFocusSession(account)}
      />,
    );
  }

  return (
    <View className="flex-row items-center gap-6">
      <RoundButton
        icon="stop"
        label={t("controls.stop")}
        isDisabled={!timer}
        onPress={timer?.phase === "work" ? confirmStop : () => endFocusSession(account)}
      />
      <RoundButton isPrimary {...getPrimaryAction()} />
      <RoundButton
        icon="volume-medium"
        label={t("volume.title")}
        onPress={() => openOverlay(<VolumeSheet />)}
      />
    </View>
  );
}

function RoundButton({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
}: Action & { isPrimary?: boolean; isDisabled?: boolean }): ReactNode {
  const { device } = useServices();

  function handlePress(): void {
    device.playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx(
        "items-center justify-center rounded-full",
        isPrimary ? "size-20 bg-foreground" : "size-14 border border-border bg-surface",
        // A triangle looks centred only when it is shifted right.
        icon === "play" && "pl-1",
      )}
    >
      <Icon
        name={icon}
        color={isPrimary ? "background" : "foreground"}
        size={isPrimary ? 34 : 22}
      />
    </Touchable>
  );
}
