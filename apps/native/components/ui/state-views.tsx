import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName } from "@/theme/palette";

import { Button, type ButtonProps } from "./button";
import { Icon, IconTile, type IconName } from "./icon";
import { ListCard } from "./list";
import { Logo } from "./logo";
import { SkeletonBlock } from "./skeleton-block";
import { Text } from "./text";

const SKELETON_ROW_COUNT = 4;

export function CenteredMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-2 px-4">
      <Text role="heading" variant="headline" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

type EmptyViewProps = {
  /** The central icon; the logo if omitted. */
  icon?: IconName;
  iconColor?: ColorName;
  sideIcons?: readonly [IconName, IconName];
  title: string;
  message: string;
  action?: ButtonProps;
  /** Centres the view in the space that is left, for a screen that shows nothing else. */
  isCentered?: boolean;
};

export function EmptyView({
  icon,
  iconColor = "accent",
  sideIcons,
  title,
  message,
  action,
  isCentered,
}: EmptyViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View className={clsx("gap-4 pt-4", isCentered && "grow justify-center pb-16")}>
      <View aria-hidden className="flex-row items-center justify-center">
        {sideIcons && (
          <View className="mt-6 -mr-2.5 -rotate-12">
            <IconTile name={sideIcons[0]} color="morning" size={64} />
          </View>
        )}
        <View
          className="z-10 size-[104px] items-center justify-center rounded-hero border border-border bg-surface"
          style={{ boxShadow: `0 12px 24px -10px ${applyOpacity(palette[iconColor], 0.45)}` }}
        >
          {icon ? <Icon name={icon} color={iconColor} size={48} /> : <Logo size={68} />}
        </View>
        {sideIcons && (
          <View className="mt-6 -ml-2.5 rotate-12">
            <IconTile name={sideIcons[1]} color="night" size={64} />
          </View>
        )}
      </View>
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorView({
  isOffline,
  onRetry,
  isCentered,
}: {
  isCentered?: boolean;
  isOffline: boolean;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      isCentered={isCentered}
      icon={isOffline ? "cloud-offline" : "alert-circle"}
      iconColor={isOffline ? "muted" : "danger"}
      title={t(isOffline ? "errors.offlineTitle" : "errors.unknownTitle")}
      message={t(isOffline ? "errors.offline" : "errors.unknown")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

export function SkeletonView({ hasHero }: { hasHero?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t("loading")} className="gap-3.5">
      {hasHero && <SkeletonBlock className="h-[124px] rounded-hero" />}
      <ListCard>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="h-[60px] flex-row items-center gap-3">
            <SkeletonBlock className="size-10 rounded-tile" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
              <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
