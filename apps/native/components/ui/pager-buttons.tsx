import type { ReactNode } from "react";

import { IconButton } from "./icon-button";

type PagerAction = { label: string; isDisabled: boolean; onPress: () => void };

type Props = { previous: PagerAction; next: PagerAction; children?: ReactNode };

/** `children` are rendered between the two buttons. The parent lays them out in a row. */
export function PagerButtons({ previous, next, children }: Props): ReactNode {
  return (
    <>
      <IconButton icon="chevron-back" {...previous} />
      {children}
      <IconButton icon="chevron-forward" {...next} />
    </>
  );
}
