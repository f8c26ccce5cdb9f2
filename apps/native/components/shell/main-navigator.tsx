import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { CelebrationObserver } from "@/components/celebrations/celebration-observer";
import { FocusObserver } from "@/components/focus/focus-observer";
import { NotificationObserver } from "@/components/notifications/notification-observer";
import { ReceiptObserver } from "@/components/paywall/receipt-observer";
import { OverlayHost } from "@/components/ui/overlay-host";
import { BackgroundUriContext } from "@/contexts/palette-context";
import { useServices } from "@/contexts/services-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import { BACKGROUND_PHOTO } from "@/stores/device-settings";

import { QueryProvider } from "./query-provider";

/** The screens of an onboarded account, and the features that run on all of them. */
export function MainNavigator(): ReactNode {
  const { photos } = useServices();
  const [photoName] = useDeviceValue(BACKGROUND_PHOTO);
  return (
    <QueryProvider>
      <BackgroundUriContext value={photoName && photos.getPhotoUri(photoName)}>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false }} />
          <NotificationObserver />
          <FocusObserver />
          <ReceiptObserver />
          <CelebrationObserver />
        </OverlayHost>
      </BackgroundUriContext>
    </QueryProvider>
  );
}
