import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { hasUnsentMessage } from "@/domain/coach/chat";
import { CAPSULE_DRAFT } from "@/stores/capsule-writes";
import { UNSENT_MESSAGES } from "@/stores/unsent-messages";

import { useSignOut } from "./use-sign-out";

/** Asks first if signing out would erase something that only this device has. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "signOut" });
  const { store, deviceValues } = useAccount();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const signOut = useSignOut();

  function handleSignOut(): void {
    signOut().catch(() => showToast({ message: t("failed") }));
  }

  function handlePress(): void {
    const { pendingOperationCount: count, chatMessages } = store.getState();
    const warnings = [
      count > 0 && t("pending", { count }),
      deviceValues.getValue(CAPSULE_DRAFT) && t("draft"),
      hasUnsentMessage(chatMessages, deviceValues.getValue(UNSENT_MESSAGES)) && t("unsentMessages"),
    ].filter(Boolean);
    if (warnings.length === 0) return handleSignOut();
    openOverlay(
      <ConfirmationSheet
        title={t("title")}
        message={warnings.join("\n\n")}
        confirmLabel={t("confirm")}
        cancelLabel={t("cancel")}
        onConfirm={handleSignOut}
      />,
    );
  }

  return (
    <Button variant="secondary" icon="log-out-outline" label={t("action")} onPress={handlePress} />
  );
}
