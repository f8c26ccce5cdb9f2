import { useEffect } from "react";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { combineSubscriptions } from "@/services/emitter";

/** Gives the server this device's push token, once per launch, as soon as permission is granted. */
export function usePushTokenRegistration(): void {
  const { push, device } = useServices();
  const { api } = useAccount();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission !== "granted") return;
    let isRegistered = false;

    async function registerToken(): Promise<void> {
      if (isRegistered) return;
      try {
        const pushToken = await push.registerToken();
        await api.PUT("/auth/session/push-token", { body: { pushToken } });
        isRegistered = true;
      } catch {
        // Both calls fail offline. The next foreground or network change retries them.
      }
    }

    void registerToken();
    return combineSubscriptions([
      device.subscribeToForeground(registerToken),
      device.subscribeToNetworkChange(registerToken),
    ]);
  }, [api, device, permission, push]);
}
