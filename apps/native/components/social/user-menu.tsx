import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useOpenOverlay } from "@/contexts/overlay-context";
import type { Schemas } from "@/domain/rows";

import { ReportSheet } from "./report-sheet";
import { RequestConfirmation } from "./request-confirmation";

type Props = {
  user: Schemas["NamedUser"];
  isFriend?: boolean;
  /** Called once `user` is removed as a friend or blocked. */
  onRemoved?: () => void;
};

export function UserMenu({ user, isFriend, onRemoved }: Props): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "user" });
  const openOverlay = useOpenOverlay();
  const { userId, displayName: name } = user;
  const params = { path: { userId } };

  function confirmRemoval(): void {
    openOverlay(
      <RequestConfirmation
        title={t("removeTitle", { name })}
        message={t("removeMessage")}
        confirmLabel={t("remove")}
        successMessage={t("removed", { name })}
        sendRequest={(api) => api.DELETE("/friends/{userId}", { params })}
        onSuccess={onRemoved}
      />,
    );
  }

  function confirmBlock(): void {
    openOverlay(
      <RequestConfirmation
        title={t("blockTitle", { name })}
        message={t("blockMessage")}
        confirmLabel={t("block")}
        successMessage={t("blocked", { name })}
        sendRequest={(api) => api.PUT("/blocks/{userId}", { params })}
        onSuccess={onRemoved}
      />,
    );
  }

  return (
    <MenuSheet title={name}>
      {isFriend && <MenuItem icon="person-remove" title={t("remove")} onPress={confirmRemoval} />}
      <MenuItem
        icon="flag"
        iconColor="morning"
        title={t("report")}
        onPress={() => openOverlay(<ReportSheet target={{ userId }} />)}
      />
      <MenuItem icon="ban" iconColor="danger" title={t("block")} onPress={confirmBlock} />
    </MenuSheet>
  );
}
