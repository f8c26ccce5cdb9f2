import { useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

import type { DevControls } from "../dev-services";
import { AccountChooser } from "./account-chooser";
import { BillingControls } from "./billing-controls";
import { ClockControls } from "./clock-controls";
import { CoachControls } from "./coach-controls";
import { DevPage } from "./dev-page";
import { PushControls } from "./push-controls";

/** The test account chooser, and the tab at the screen's edge that opens the dev panel. */
export function DevTools({ controls }: { controls: DevControls }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { resolveToken } = useStore(controls.identity.chooser);

  if (resolveToken) return <AccountChooser onChoose={resolveToken} />;
  if (isOpen) {
    return (
      <DevPage title="Dev panel" onClose={() => setIsOpen(false)}>
        <ClockControls controls={controls} />
        <CoachControls controls={controls} />
        <BillingControls controls={controls} />
        <PushControls controls={controls} />
      </DevPage>
    );
  }
  return (
    <Touchable
      aria-label="Dev panel"
      hitSlop={12}
      onPress={() => setIsOpen(true)}
      style={{
        position: "absolute",
        top: "45%",
        right: 0,
        paddingVertical: 16,
        paddingHorizontal: 2,
        borderTopLeftRadius: 8,
        borderBottomLeftRadius: 8,
        backgroundColor: "#62667f",
      }}
    >
      <Icon name="construct" color="white" size={12} />
    </Touchable>
  );
}
