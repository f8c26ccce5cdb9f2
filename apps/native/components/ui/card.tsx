import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { tv } from "tailwind-variants";

import { Touchable } from "./touchable";

const getCardClassName = tv({
  base: "overflow-hidden rounded-card bg-surface",
  variants: {
    tone: {
      plain: "border border-border p-4.5",
      accent: "border border-accent/30 p-4.5",
      selected: "border-2 border-accent p-4.25",
    },
  },
});

/** Drawn over the surface colour, so that a tinted card stays opaque over a photo. */
function AccentTint(): ReactNode {
  return <View className="absolute inset-0 bg-accent/8" />;
}

export function Card({
  tone = "plain",
  className,
  children,
  ...props
}: ViewProps & { tone?: "plain" | "accent" | "selected" }): ReactNode {
  return (
    <View className={getCardClassName({ tone, className })} {...props}>
      {tone !== "plain" && <AccentTint />}
      {children}
    </View>
  );
}

type OptionCardProps = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  className?: string;
  children: ReactNode;
};

/** One choice of a radio group, drawn as a card. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  className,
  children,
}: OptionCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={getCardClassName({ tone: isSelected ? "selected" : "plain", className })}
    >
      {isSelected && <AccentTint />}
      {children}
    </Touchable>
  );
}
