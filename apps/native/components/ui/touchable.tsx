import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx(props.disabled ? "opacity-50" : "active:opacity-70", className)}
      {...props}
    />
  );
}
