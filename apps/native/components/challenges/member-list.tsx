import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Podium } from "@/components/social/podium";
import { RankedUserFrame } from "@/components/social/ranked-user";
import { useRankedUsers } from "@/components/social/use-ranked-users";
import { UserProgressRow } from "@/components/social/user-progress-row";
import { ListCard } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import type { Challenge } from "@/domain/social/challenges";

import { useChallengeFormatters } from "./use-challenge-formatters";

export function MemberList({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { formatAmount } = useChallengeFormatters();
  const { status, metric, target, memberCount, maxMemberCount } = challenge;
  const members = useRankedUsers(challenge.members, ({ progress }) =>
    formatAmount(metric, progress),
  );
  const scoringMembers = members.filter(({ progress }) => progress > 0);
  const hasEnded = status === "ended";

  return (
    <TitledSection title={hasEnded ? t("results") : t("capacity", { memberCount, maxMemberCount })}>
      {hasEnded && scoringMembers.length > 0 && <Podium users={scoringMembers} />}
      <ListCard>
        {members.map((member) => (
          <RankedUserFrame key={member.userId} user={member}>
            <UserProgressRow
              user={member}
              fraction={member.progress / target}
              isFinished={member.progress >= target}
            />
          </RankedUserFrame>
        ))}
      </ListCard>
    </TitledSection>
  );
}
