import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { findActionConflict, getProposalState, type Proposal } from "@/domain/coach/proposals";
import { confirmProposal, dismissProposal } from "@/stores/proposal-writes";

import { ProposalDetails } from "./proposal-details";

export function ProposalCard({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation(["coach", "common"]);
  const { device } = useServices();
  const { store } = useAccount();
  const { action } = proposal;
  const proposalState = useAccountState((state) => getProposalState(state, proposal));
  const conflict = useAccountState((state) =>
    proposalState === "proposed" ? findActionConflict(state, action) : null,
  );
  const canConfirm = proposalState === "proposed" && conflict === null;

  function handleConfirm(): void {
    confirmProposal(store, proposal);
    device.playHaptic("success");
  }

  return (
    <Card tone={canConfirm ? "selected" : "plain"} className="gap-2.5">
      <View aria-live="polite" className="flex-row items-center gap-2">
        <Text variant="overline" color={canConfirm ? "accent" : "muted"} className="flex-1">
          {t(`proposal.titles.${action.type}`)}
        </Text>
        {proposalState === "applied" && (
          <Badge color="success" icon="checkmark" text={t(`proposal.applied.${action.type}`)} />
        )}
        {proposalState === "dismissed" && <Badge color="muted" text={t("proposal.dismissed")} />}
      </View>
      <ProposalDetails action={action} isApplied={proposalState === "applied"} />
      {conflict && (
        <Banner icon="information-circle-outline" text={t(`proposal.conflicts.${conflict}`)} />
      )}
      {canConfirm && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            variant="secondary"
            size="small"
            label={t("common:actions.dismiss")}
            onPress={() => dismissProposal(store, proposal)}
            className="grow border border-border bg-surface"
          />
          <Button
            size="small"
            label={t("proposal.confirm")}
            onPress={handleConfirm}
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}
