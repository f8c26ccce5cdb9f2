import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/contexts/services-context";
import type { NotificationPermission } from "@/services/push";

const QUERY_KEY = ["notificationPermission"];

/** `permission` is read again on each return to the foreground. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
} {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: push.getPermission });

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await push.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
