import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { useCopyCode } from "@/components/social/code-sharing";
import { RequestConfirmation } from "@/components/social/request-confirmation";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { navigateBack } from "@/components/ui/navigate-back";
import { useOpenOverlay } from "@/contexts/overlay-context";
import type { Challenge } from "@/domain/social/challenges";

import { ChallengeEditor } from "./challenge-editor";

export function ChallengeMenu({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challengeMenu" });
  const openOverlay = useOpenOverlay();
  const copyCode = useCopyCode();
  const { requirePro } = useProGate();
  const { id, title, inviteCode } = challenge;
  const params = { path: { id } };
  const isOpen = challenge.status !== "ended";
  const canManage = isOpen && challenge.isOwner;

  function openEditor(): void {
    requirePro("challenges", () => openOverlay(<ChallengeEditor challenge={challenge} />));
  }

  function confirmEnd(): void {
    openOverlay(
      <RequestConfirmation
        title={t("endTitle")}
        message={t("endMessage")}
        confirmLabel={t("end")}
        successMessage={t("ended")}
        sendRequest={(api) => api.POST("/challenges/{id}/end", { params })}
      />,
    );
  }

  function confirmLeave(): void {
    openOverlay(
      <RequestConfirmation
        title={t("leaveTitle")}
        message={t(canManage ? "ownerLeaveMessage" : "leaveMessage")}
        confirmLabel={t("leave")}
        successMessage={t("left", { title })}
        sendRequest={(api) => api.POST("/challenges/{id}/leave", { params })}
        onSuccess={navigateBack}
      />,
    );
  }

  return (
    <MenuSheet title={title}>
      {isOpen && (
        <MenuItem
          icon="copy"
          iconColor="daily"
          title={t("copyCode")}
          subtitle={inviteCode}
          onPress={() => copyCode(inviteCode)}
        />
      )}
      {canManage && <MenuItem icon="pencil" title={t("edit")} onPress={openEditor} />}
      {canManage && (
        <MenuItem icon="stop-circle" iconColor="morning" title={t("end")} onPress={confirmEnd} />
      )}
      <MenuItem icon="exit" iconColor="danger" title={t("leave")} onPress={confirmLeave} />
    </MenuSheet>
  );
}
