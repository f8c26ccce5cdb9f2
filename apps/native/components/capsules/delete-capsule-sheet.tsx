import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useAccount } from "@/contexts/account-context";
import type { TimeCapsule } from "@/domain/capsules";
import { deleteCapsule } from "@/stores/capsule-writes";

type Props = { capsule: TimeCapsule; onDeleted: () => void };

export function DeleteCapsuleSheet({ capsule, onDeleted }: Props): ReactNode {
  const { t } = useTranslation("capsules", { keyPrefix: "delete" });
  const { store } = useAccount();

  function handleConfirm(): void {
    deleteCapsule(store, capsule);
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title={t("title")}
      message={t(capsule.opened ? "openedMessage" : "sealedMessage")}
      confirmLabel={t("confirm")}
      onConfirm={handleConfirm}
    />
  );
}
