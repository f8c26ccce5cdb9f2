import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/contexts/palette-context";
import { MINUTE_MS, SECOND_MS } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_SETTINGS } from "@/stores/focus-writes";

import type { LiveFocusTimer } from "./use-focus-timer";

const THICKNESS = 16;
const DIAMETER = { regular: 272, compact: 228 };
const MAX_COMPACT_WINDOW_HEIGHT = 700;

type Props = { timer: LiveFocusTimer | null; onSkipBreak: () => void };

export function TimerDial({ timer, onSkipBreak }: Props): ReactNode {
  const { t } = useTranslation("focus");
  const { height } = useWindowDimensions();
  const [{ workMin, breakMin }] = useDeviceValue(FOCUS_SETTINGS);
  const diameter = height > MAX_COMPACT_WINDOW_HEIGHT ? DIAMETER.regular : DIAMETER.compact;

  if (timer?.phase === "finished") {
    return (
      <DialRing diameter={diameter} fraction={1} isWorkOver>
        <Icon name="checkmark-circle" color="success" size={56} />
        <Text role="status" variant="section" maxFontSizeMultiplier={1.2}>
          {t("dial.finished", { number: timer.cycleNumber })}
        </Text>
        <DialHint text={t("dial.finishedHint")} />
      </DialRing>
    );
  }

  const overline = timer
    ? t("dial.cycle", {
        state: t(timer.isPaused ? "dial.paused" : `phases.${timer.phase}`),
        number: timer.cycleNumber,
      })
    : t("dial.ready");
  const isBreak = timer?.phase === "break";
  return (
    <DialRing diameter={diameter} fraction={timer?.remainingFraction ?? 1} isWorkOver={isBreak}>
      <Text aria-live="polite" variant="overline" color="muted" maxFontSizeMultiplier={1.2}>
        {overline}
      </Text>
      <Countdown remainingMs={timer?.remainingMs ?? workMin * MINUTE_MS} diameter={diameter} />
      {isBreak ? (
        <Button
          variant="text"
          size="small"
          label={t("controls.skipBreak")}
          onPress={onSkipBreak}
          className="-my-[13px]"
        />
      ) : (
        <DialHint text={t("dial.workHint", { breakMin })} />
      )}
    </DialRing>
  );
}

function DialHint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} className="px-8 text-center">
      {text}
    </Text>
  );
}

/** The font has no tabular digits, so each character gets a cell of fixed width. */
function Countdown({
  remainingMs,
  diameter,
}: {
  remainingMs: number;
  diameter: number;
}): ReactNode {
  const { t } = useTranslation("focus");
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  const time = [Math.floor(secondCount / 60), secondCount % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  const fontSize = (1.08 * diameter) / time.length;
  return (
    <View accessible role="timer" aria-label={t("dial.remaining", { time })} className="flex-row">
      {Array.from(time, (character, index) => (
        <Text
          key={index}
          variant="display"
          allowFontScaling={false}
          className="text-center"
          style={{
            fontSize,
            lineHeight: fontSize * 1.2,
            width: fontSize * (character === ":" ? 0.28 : 0.66),
          }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

type RingProps = { diameter: number; fraction: number; isWorkOver: boolean; children: ReactNode };

function DialRing({ diameter, fraction, isWorkOver, children }: RingProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const radius = (diameter - THICKNESS) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth: THICKNESS };
  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={diameter} height={diameter}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0.3" stopColor={isWorkOver ? palette.success : palette.hero[1]} />
              <Stop offset="1" stopColor={isWorkOver ? palette.daily : palette.glow[0]} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} fill="none" stroke={palette.border} />
          <Circle
            {...circle}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
