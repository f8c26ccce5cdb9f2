import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { getOwnStanding, type Leaderboard } from "@/domain/social/leaderboard";

import { RankRow } from "./rank-row";

export function OwnRankCard({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { ownEntry } = leaderboard;
  const standing = getOwnStanding(leaderboard);
  const score = t("common:xp", { xp: ownEntry.weeklyXp });
  return (
    <Card accessible tone="selected" className="py-0">
      <RankRow
        user={{ ...ownEntry, isOwn: true, label: t("you"), score }}
        caption={t(`leaderboard.standing.${standing.kind}`, standing)}
      />
    </Card>
  );
}
