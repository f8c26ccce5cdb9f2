import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { useAccount } from "@/contexts/account-context";
import type { Changes } from "@/domain/rows";
import { useSyncStatus } from "@/hooks/use-sync-status";

type Options = {
  feature: "experiments" | "reviews";
  reportId: string;
  /** Sends the request whenever the screen is shown, the app resumes or the network changes. */
  isAutomatic: boolean;
  fetchRows: () => Promise<Partial<Changes>>;
};

export type CoachReportRequest = {
  isLoading: boolean;
  hasFailed: boolean;
  isOffline: boolean;
  refetch: () => Promise<unknown>;
  /** Refetches, after the Paywall if the account lacks Pro. */
  sendRequest: () => void;
};

/** Asks the server for a review or an insight. The answer arrives in the store, as synced rows. */
export function useCoachReportRequest({
  feature,
  reportId,
  isAutomatic,
  fetchRows,
}: Options): CoachReportRequest {
  const { syncEngine } = useAccount();
  const { isPro, requirePro } = useProGate();
  const isFocused = useIsFocused();
  const syncFailure = useSyncStatus("failure");
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ["report", feature, reportId],
    enabled: isAutomatic && isPro && isFocused,
    gcTime: 0,
    async queryFn() {
      if (!(await syncEngine.syncNow())) throw new Error("The sync before the report failed.");
      try {
        syncEngine.receiveRows(await fetchRows());
        return null;
      } catch (error) {
        // The server stores the figures before the coach engine can fail, so they arrive by pull.
        await syncEngine.syncNow();
        throw error;
      }
    },
  });

  return {
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    isOffline: syncFailure === "offline",
    refetch,
    sendRequest: () => requirePro(feature, () => void refetch()),
  };
}
