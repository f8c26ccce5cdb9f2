import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "@/contexts/services-context";
import { parseCodeLink, type CodeLink } from "@/domain/social/codes";

/** The router drops a link to a guarded route, so this opens it once `isOnboarded` is true. */
export function useDeferredCodeLink(isOnboarded: boolean): void {
  const { device } = useServices();
  const deferredLink = useRef<CodeLink>(null);

  const handleLink = useEffectEvent((url: string) => {
    const link = parseCodeLink(url);
    if (link && !isOnboarded) deferredLink.current = link;
  });

  useEffect(() => device.subscribeToLinks((url) => handleLink(url)), [device]);

  useEffect(() => {
    if (!isOnboarded || !deferredLink.current) return;
    router.navigate({ pathname: "/social", params: deferredLink.current });
    deferredLink.current = null;
  }, [isOnboarded]);
}
