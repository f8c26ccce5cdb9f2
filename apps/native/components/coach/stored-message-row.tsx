import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReportSheet } from "@/components/social/report-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { StoredMessage } from "@/domain/coach/chat";
import { isProposal } from "@/domain/coach/proposals";

import { CoachBubble, UserBubble } from "./message-bubbles";
import { ProposalCard } from "./proposal-card";

export function StoredMessageRow({ message }: { message: StoredMessage }): ReactNode {
  const { t } = useTranslation("coach");
  const openOverlay = useOpenOverlay();
  if (message.role === "user") return <UserBubble text={message.text} />;
  return (
    <>
      <CoachBubble
        text={message.text}
        accessory={
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t("reply.options")}
            onPress={() => openOverlay(<ReplyMenu message={message} />)}
          />
        }
      />
      {isProposal(message) && <ProposalCard proposal={message} />}
    </>
  );
}

function ReplyMenu({ message }: { message: StoredMessage }): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "reply" });
  const { sharing } = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();

  async function copyReply(): Promise<void> {
    await sharing.copyText(message.text);
    showToast({ message: t("copied") });
  }

  return (
    <MenuSheet title={t("menuTitle")}>
      <MenuItem icon="copy" title={t("copy")} onPress={copyReply} />
      <MenuItem
        icon="flag"
        iconColor="danger"
        title={t("report")}
        subtitle={t("reportHint")}
        onPress={() => openOverlay(<ReportSheet target={{ chatMessageId: message.id }} />)}
      />
    </MenuSheet>
  );
}
