import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import { ListCard, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useErrorFormatter } from "@/hooks/use-error-formatter";

import { useSignOut } from "./use-sign-out";

const DELETION_STAGES = [
  { name: "request", icon: "eye-off", color: "night" },
  { name: "cancellation", icon: "arrow-undo", color: "daily" },
  { name: "erasure", icon: "trash", color: "danger" },
] as const;

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Screen hasBackButton title={t("deletion.title")} overline={t("title")}>
      <ScrollBody footer={<DeletionRequestButton />}>
        <TitledSection title={t("deletion.timeline")}>
          <ListCard>
            {DELETION_STAGES.map(({ name, icon, color }) => (
              <ListRow
                key={name}
                icon={icon}
                iconColor={color}
                title={t(`deletion.${name}.title`)}
                subtitle={t(`deletion.${name}.text`)}
              />
            ))}
          </ListCard>
        </TitledSection>
        <TitledSection title={t("deletion.preparation")}>
          <ListCard>
            <ListRow
              icon="star"
              iconColor="morning"
              title={t("deletion.billing")}
              subtitle={t("deletion.billingHint")}
              onPress={() => router.push("/settings/subscription")}
            />
            <ListRow
              icon="download"
              iconColor="success"
              title={t("deletion.export")}
              subtitle={t("deletion.exportHint")}
              onPress={() => router.push("/settings/data")}
            />
          </ListCard>
        </TitledSection>
      </ScrollBody>
    </Screen>
  );
}

function DeletionRequestButton(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "deletion" });
  const { api, syncEngine } = useAccount();
  const openOverlay = useOpenOverlay();
  const formatError = useErrorFormatter();
  const signOut = useSignOut();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      // Queued writes are pushed first, so that cancelling the request restores them too.
      await syncEngine.syncNow();
      await api.POST("/account/deletion-request");
      await signOut("deletionRequested");
    },
  });

  const confirmation = (
    <ConfirmationSheet
      title={t("confirmTitle")}
      message={t("confirmMessage")}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      onConfirm={mutate}
    />
  );
  return (
    <>
      {error && <ErrorBanner text={formatError(error)} />}
      <Button
        variant="danger"
        label={t("action")}
        isLoading={isPending}
        onPress={() => openOverlay(confirmation)}
      />
    </>
  );
}
