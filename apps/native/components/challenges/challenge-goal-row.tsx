import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { useAccount } from "@/contexts/account-context";
import type { Schemas } from "@/domain/rows";
import { useDayFormatters } from "@/hooks/use-day-formatters";

import { useChallengeFormatters } from "./use-challenge-formatters";

export function ChallengeGoalRow({
  challenge,
}: {
  challenge: Schemas["ChallengePreview" | "ChallengeDetail"];
}): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { userId } = useAccount();
  const { formatAmount } = useChallengeFormatters();
  const { formatDay, formatDayRange } = useDayFormatters();
  const { goalText, metric, target, startDate, endDate, owner } = challenge;
  return (
    <ListRow
      icon="flag"
      iconColor="success"
      title={goalText || t("targetEach", { amount: formatAmount(metric, target) })}
      subtitle={joinDetails([
        formatDayRange(
          formatDay(startDate, "shortDayAndMonth"),
          formatDay(endDate, "shortDayAndMonth"),
        ),
        owner &&
          (owner.userId === userId
            ? t("startedByYou")
            : t("startedBy", { name: owner.displayName })),
      ])}
    />
  );
}
