import { Spinner } from "heroui-native/spinner";
import type { ReactNode } from "react";
import { tv } from "tailwind-variants";

import { usePalette } from "@/contexts/palette-context";
import type { ColorName } from "@/theme/palette";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const getButtonClassName = tv({
  base: "flex-row items-center justify-center gap-2",
  variants: {
    variant: {
      primary: "bg-foreground",
      secondary: "bg-default",
      danger: "bg-danger",
      onHero: "bg-white",
      text: "",
      dangerText: "",
    },
    size: { large: "min-h-14 rounded-button px-5 py-2", small: "min-h-11 rounded-2xl px-4 py-1.5" },
  },
});

const LABEL_COLORS = {
  primary: "background",
  secondary: "foreground",
  danger: "onAccent",
  onHero: "onWhite",
  text: "accent",
  dangerText: "danger",
} satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "large" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled,
  isLoading,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClassName({ variant, size, className })}
    >
      {isLoading ? (
        <Spinner size="sm" color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={size === "large" ? "row" : "body"}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
