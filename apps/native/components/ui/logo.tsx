import { Image } from "expo-image";
import type { ReactNode } from "react";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require("@/assets/images/splash.png")}
      style={{ width: size, height: size }}
    />
  );
}
