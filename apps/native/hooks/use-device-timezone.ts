import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/services-context";

/** Reads the time zone again on each return to the foreground. */
export function useDeviceTimezone(): string {
  const { device } = useServices();
  return useSyncExternalStore(device.subscribeToForeground, device.getTimezone);
}
