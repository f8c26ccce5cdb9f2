import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { UserProgressRow } from "@/components/social/user-progress-row";
import { HeroFigure } from "@/components/ui/figures";
import { HeroCard } from "@/components/ui/hero-card";
import { ListCard } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import type { Schemas } from "@/domain/rows";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import { useLeaderboard } from "@/hooks/use-social-data";

type Props = { friend: Schemas["Friend"] };

export function FriendHero({ friend }: Props): ReactNode {
  const { t } = useTranslation("social");
  const { formatNumber } = useNumberFormatters();
  const statistics = [
    { name: "level", icon: "star", value: friend.level },
    { name: "weeklyXp", icon: "flash", value: friend.weeklyXp },
    { name: "streak", icon: "flame", value: friend.currentStreak },
  ] as const;
  return (
    <HeroCard className="flex-row px-3">
      {statistics.map(({ name, icon, value }) => (
        <HeroFigure
          key={name}
          icon={icon}
          value={formatNumber(value)}
          label={t(`profile.${name}`)}
          className="flex-1"
        />
      ))}
    </HeroCard>
  );
}

export function WeeklyComparison({ friend }: Props): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const ownEntry = useLeaderboard("friends").data?.body.ownEntry;
  if (!ownEntry) return null;

  const highestXp = Math.max(1, friend.weeklyXp, ownEntry.weeklyXp);
  const users = [
    { ...friend, isOwn: false, label: friend.displayName },
    { ...ownEntry, isOwn: true, label: t("you") },
  ];
  return (
    <TitledSection title={t("profile.comparison")}>
      <ListCard>
        {users.map((user) => (
          <UserProgressRow
            key={user.userId}
            user={{ ...user, score: t("common:xp", { xp: user.weeklyXp }) }}
            fraction={user.weeklyXp / highestXp}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
