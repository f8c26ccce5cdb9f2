import { Skeleton } from "heroui-native/skeleton";
import type { ReactNode } from "react";

import { usePalette } from "@/contexts/palette-context";

/** A pulsing placeholder, whose size and radius come from `className`. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  const { border } = usePalette();
  return <Skeleton variant="pulse" className={className} style={{ backgroundColor: border }} />;
}
