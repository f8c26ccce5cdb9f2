import type { ReactNode } from "react";

import { useCurrentOverlay } from "@/contexts/overlay-context";

import { ListCard, ListRow, type ListRowProps } from "./list";
import { Sheet } from "./sheet";

export function MenuSheet({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListCard>{children}</ListCard>
    </Sheet>
  );
}

/** A row that closes its sheet, then acts. */
export function MenuItem({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactNode {
  const { closeOverlay } = useCurrentOverlay();

  function handlePress(): void {
    closeOverlay();
    onPress();
  }

  return <ListRow {...rowProps} hasChevron={false} onPress={handlePress} />;
}
