import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import type { NotificationPermission } from "@/services/push";
import { HAS_REQUESTED_PERMISSION } from "@/stores/notification-values";

const QUERY_KEY = ["notificationPermission"];

/** `permission` is read again on each return to the foreground. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
} {
  const { push } = useServices();
  const { deviceValues } = useAccount();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: push.getPermission });

  async function requestPermission(): Promise<NotificationPermission> {
    deviceValues.setValue(HAS_REQUESTED_PERMISSION, true);
    const result = await push.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
