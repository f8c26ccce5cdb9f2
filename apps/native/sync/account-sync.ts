import { MINUTE_MS } from "@/domain/time/dates";
import type { Device } from "@/services/device";
import { combineSubscriptions } from "@/services/emitter";
import type { AccountStore } from "@/stores/account-store";

import type { Account } from "./account";

/** Syncs on each write, foreground and network change, until the returned function is called. */
export function startAccountSync({ store, syncEngine }: Account, device: Device): () => void {
  return combineSubscriptions([
    startMinuteTimer(store),
    syncEngine.startAutoSync(),
    device.subscribeToForeground(store.refreshState),
    device.subscribeToForeground(syncEngine.syncNow),
    device.subscribeToNetworkChange(syncEngine.syncNow),
  ]);
}

/** Refreshes the state as each minute starts, which is how screens cross midnight. */
function startMinuteTimer(store: AccountStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Runs after every state change, because a sync may have corrected the clock.
  function scheduleRefresh(): void {
    clearTimeout(timer);
    timer = setTimeout(
      store.refreshState,
      store.getState().minuteTimestamp + MINUTE_MS - store.clock.getNow(),
    );
  }

  const unsubscribe = store.subscribe(scheduleRefresh);
  scheduleRefresh();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
