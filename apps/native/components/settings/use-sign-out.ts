import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { BACKGROUND_PHOTO } from "@/stores/device-settings";
import type { SignOutReason } from "@/sync/session";

/**
 * Also deletes the background photo and the last export, which are outside the account's storage.
 * `useNotificationScheduler` cancels the notifications, however a session ends.
 */
export function useSignOut(): (reason?: SignOutReason) => Promise<void> {
  const { photos, sharing } = useServices();
  const session = useSession();
  const account = useAccount();
  return async (reason) => {
    const photoName = account.deviceValues.getValue(BACKGROUND_PHOTO);
    await session.signOut(account, reason);
    if (photoName) photos.deletePhoto(photoName);
    sharing.deleteSharedFiles();
  };
}
