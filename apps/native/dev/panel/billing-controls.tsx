import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ChipGroup, type Choice } from "@/components/ui/chip-group";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { useOptionalAccount } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Account } from "@/sync/account";
import { redeemReceipt } from "@/sync/purchases";

import type { DevControls } from "../dev-services";
import type { BillingMode } from "../fakes/fake-billing";

const MODES: Choice<BillingMode>[] = [
  { value: "grant", label: "Succeeds" },
  { value: "cancel", label: "Is cancelled" },
  { value: "failure", label: "Fails" },
  { value: "hang", label: "Hangs" },
  { value: "unavailable", label: "Is unavailable" },
];

export function BillingControls({ controls }: { controls: DevControls }): ReactNode {
  const account = useOptionalAccount();
  const mode = useStore(controls.billing.mode);

  function setMode(nextMode: BillingMode): void {
    controls.billing.mode.setState(nextMode);
    controls.triggerSync();
  }

  return (
    <>
      <TitledSection title="Checkout">
        <ChipGroup label="Checkout" choices={MODES} value={mode} onChange={setMode} />
      </TitledSection>
      {account && <SubscriptionControls account={account} controls={controls} />}
    </>
  );
}

type SubscriptionProps = { account: Account; controls: DevControls };

function SubscriptionControls({ account, controls }: SubscriptionProps): ReactNode {
  const showToast = useShowToast();
  const { billing } = controls;

  async function sendReceipt(receipt: string): Promise<void> {
    showToast({ message: `Receipt ${receipt}: ${await redeemReceipt(account, receipt)}.` });
  }

  function cancelRenewal(): void {
    billing.cancelRenewal();
    controls.triggerSync();
    showToast({ message: "The subscription will not renew." });
  }

  function addRestorablePurchase(): void {
    billing.startSubscription("yearly");
    showToast({ message: "Restore now finds a yearly subscription." });
  }

  return (
    <TitledSection title="Store account">
      <ListCard>
        {(["monthly", "yearly"] as const).map((planId) => (
          <ListRow
            key={planId}
            icon="star"
            title={`Grant ${planId} Pro`}
            onPress={() => sendReceipt(billing.startSubscription(planId))}
          />
        ))}
        <ListRow icon="close-circle" title="Cancel renewal" onPress={cancelRenewal} />
        <ListRow
          icon="hourglass"
          title="Lapse Pro"
          onPress={() => sendReceipt(billing.lapseSubscription())}
        />
        <ListRow icon="receipt" title="Add a purchase to restore" onPress={addRestorablePurchase} />
      </ListCard>
    </TitledSection>
  );
}
