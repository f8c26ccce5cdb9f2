import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/palette";

import { Card } from "./card";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";

type FigureProps = { value: string; label: string; icon?: IconName; className?: string };

/** A statistic on a card of its own. */
export function FigureCard({
  value,
  label,
  icon,
  iconColor,
  className,
}: FigureProps & { iconColor?: ColorName }): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      className={clsx("items-center px-1", icon ? "py-3.5" : "py-3", className)}
    >
      {icon && <IconTile name={icon} color={iconColor} size={34} />}
      <Text
        variant={icon ? "headline" : "section"}
        className={clsx("text-center", icon && "mt-1.5")}
      >
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}

/** A statistic on a `HeroCard`. */
export function HeroFigure({
  value,
  label,
  icon,
  isLarge,
  className,
}: FigureProps & { isLarge?: boolean }): ReactNode {
  return (
    <View accessible className={clsx(icon && "items-center", className)}>
      {icon && <IconTile name={icon} color="white" />}
      <Text
        variant={isLarge ? "display" : "title"}
        color="white"
        className={clsx(icon && "pt-1.5")}
      >
        {value}
      </Text>
      <Text
        variant={isLarge ? "body" : "caption"}
        weight="bold"
        color="white"
        className={clsx(icon && "text-center")}
      >
        {label}
      </Text>
    </View>
  );
}
