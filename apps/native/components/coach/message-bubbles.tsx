import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { MarkdownText } from "@/components/ui/markdown-text";
import { Text } from "@/components/ui/text";

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_FADE_MS = 480;

export function UserBubble({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row justify-end pl-11">
      <View className="shrink rounded-button rounded-br-lg bg-accent px-4 py-[11px]">
        <Text selectable color="onAccent">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Shows that the coach is typing while `text` is empty. */
export function CoachBubble({
  text,
  accessory,
}: {
  text: string;
  accessory?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-end">
      <View className="shrink rounded-button rounded-bl-lg border border-border bg-surface px-4 py-[11px]">
        {text === "" ? <TypingIndicator /> : <MarkdownText>{text}</MarkdownText>}
      </View>
      <View className="w-11">{accessory}</View>
    </View>
  );
}

function TypingIndicator(): ReactNode {
  const { t } = useTranslation("coach");
  return (
    <View
      accessible
      aria-busy
      aria-label={t("reply.typing")}
      className="h-[22px] flex-row items-center gap-1.5"
    >
      {DOT_DELAYS_MS.map((delay) => (
        <TypingDot key={delay} delay={delay} />
      ))}
    </View>
  );
}

function TypingDot({ delay }: { delay: number }): ReactNode {
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(withDelay(delay, withRepeat(withTiming(1, { duration: DOT_FADE_MS }), -1, true)));
  }, [delay, opacity]);
  return (
    <Animated.View style={{ opacity }}>
      <View className="size-2 rounded-full bg-accent" />
    </Animated.View>
  );
}
