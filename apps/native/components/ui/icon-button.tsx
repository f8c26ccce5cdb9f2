import type { ReactNode } from "react";
import { tv } from "tailwind-variants";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const getIconButtonClassName = tv({
  base: "items-center justify-center",
  variants: {
    variant: {
      outline: "size-11 rounded-full border border-border bg-surface",
      plain: "size-11",
      accent: "size-11 rounded-full bg-accent",
      onHero: "size-11 rounded-full bg-white/20",
      danger: "size-14 rounded-button bg-default",
      floating: "absolute right-5 bottom-4 size-[58px] rounded-button bg-foreground shadow-lg",
    },
  },
});

const ICON_COLORS = {
  outline: "foreground",
  plain: "muted",
  accent: "onAccent",
  onHero: "white",
  danger: "danger",
  floating: "background",
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  isExpanded?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outline",
  isDisabled,
  isExpanded,
  className,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={getIconButtonClassName({ variant, className })}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} size={variant === "floating" ? 30 : 21} />
    </Touchable>
  );
}
