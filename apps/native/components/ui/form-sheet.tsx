import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";

import { ConfirmationSheet } from "./confirmation-sheet";
import { ScrollBody } from "./scroll-body";
import { SheetFrame, SheetHeader } from "./sheet";

const SNAP_POINTS = ["100%"];

type Props = {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  /** Closing an edited form asks first. */
  isEdited: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A full-height sheet whose fields and footer stay clear of the keyboard. */
export function FormSheet({ isEdited, footer, children, ...headerProps }: Props): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useCurrentOverlay();

  function confirmDiscard(): void {
    openOverlay(
      <ConfirmationSheet
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        onConfirm={closeOverlay}
      />,
    );
  }

  const requestClose = isEdited ? confirmDiscard : closeOverlay;
  return (
    <SheetFrame
      onRequestClose={requestClose}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose={!isEdited}
    >
      <SheetHeader {...headerProps} onClose={requestClose} />
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </SheetFrame>
  );
}
