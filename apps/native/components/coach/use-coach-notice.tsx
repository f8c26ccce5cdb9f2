import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MarkdownText } from "@/components/ui/markdown-text";
import { NoticeCard } from "@/components/ui/notice-card";
import { useAccountState } from "@/contexts/account-context";
import { findRecentCoachNotice } from "@/domain/coach/chat";
import { useDeviceValue } from "@/hooks/use-device-value";
import type { DeviceValue } from "@/stores/device-values";

const DISMISSED_COACH_NOTICE: DeviceValue<string | null> = {
  key: "dismissedCoachNotice",
  initialValue: null,
};

export function useCoachNotice(): ReactNode {
  const { t } = useTranslation("coach");
  const [dismissedId, setDismissedId] = useDeviceValue(DISMISSED_COACH_NOTICE);
  const history = useAccountState((state) => state.chatMessages);
  const today = useAccountState((state) => state.today);
  const timezone = useAccountState((state) => state.profile.timezone);
  const message = findRecentCoachNotice(history, today, timezone);
  if (!message || message.id === dismissedId) return null;

  return (
    <NoticeCard icon="sparkles" title={t("title")} onDismiss={() => setDismissedId(message.id)}>
      <MarkdownText>{message.text}</MarkdownText>
    </NoticeCard>
  );
}
