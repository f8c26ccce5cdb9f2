import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";

import { PaywallModal } from "./paywall-modal";
import type { ProFeature } from "./pro-features";

type ProGate = {
  isPro: boolean;
  hasLapsed: boolean;
  /** Runs `action` at once for a Pro account, and otherwise after a purchase on the Paywall. */
  requirePro: (feature: ProFeature, action?: () => void) => void;
};

export function useProGate(): ProGate {
  const openOverlay = useOpenOverlay();
  const isPro = useAccountState((state) => state.isPro);
  const hasLapsed = useAccountState((state) => !state.isPro && state.profile.proUntil !== null);
  return {
    isPro,
    hasLapsed,
    requirePro(feature, action) {
      if (isPro) action?.();
      else openOverlay(<PaywallModal feature={feature} onPurchased={action} />);
    },
  };
}
