import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ModalScreen } from "@/components/ui/modal-screen";
import { Text } from "@/components/ui/text";

export type ProFeature =
  | "general"
  | "coach"
  | "focus"
  | "experiments"
  | "reviews"
  | "challenges"
  | "schedules";

export function PaywallModal(_props: { feature: ProFeature; onPurchased?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalScreen>
      <Text role="heading" variant="title">
        {t("navigation.proTitle")}
      </Text>
    </ModalScreen>
  );
}
