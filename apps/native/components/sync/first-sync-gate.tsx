import type { ReactNode } from "react";

import { ScrollBody } from "@/components/ui/scroll-body";
import { ErrorView, SkeletonView } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useSyncStatus } from "@/hooks/use-sync-status";

/** Shows a screen's body once the first pull is complete, so that it never looks empty too early. */
export function FirstSyncGate({
  skeleton,
  children,
}: {
  skeleton?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const hasSynced = useAccountState((state) => state.hasSynced);
  return hasSynced ? children : <FirstSyncView skeleton={skeleton} />;
}

function FirstSyncView({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { syncEngine } = useAccount();
  const failure = useSyncStatus("failure");
  return (
    <ScrollBody>
      {failure ? (
        <ErrorView isCentered isOffline={failure === "offline"} onRetry={syncEngine.syncNow} />
      ) : (
        (skeleton ?? <SkeletonView hasHero />)
      )}
    </ScrollBody>
  );
}
