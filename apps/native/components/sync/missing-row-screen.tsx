import type { ComponentProps, ReactNode } from "react";

import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";

import { FirstSyncGate } from "./first-sync-gate";

type Props = ComponentProps<typeof EmptyView> & { screenTitle: string; overline?: string };

/** Replaces the screen of a synced row that is deleted, unknown or not yet pulled. */
export function MissingRowScreen({ screenTitle, overline, ...emptyViewProps }: Props): ReactNode {
  return (
    <Screen hasBackButton title={screenTitle} overline={overline}>
      <FirstSyncGate>
        <ScrollBody>
          <EmptyView isCentered {...emptyViewProps} />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
