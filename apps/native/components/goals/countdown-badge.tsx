import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { useAccountState } from "@/contexts/account-context";
import { countDaysBetween, type IsoDate } from "@/domain/time/dates";

const MAX_HIGHLIGHTED_DAYS = 7;

export function CountdownBadge({ targetDate }: { targetDate: IsoDate }): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "countdown" });
  const dayCount = useAccountState((state) => countDaysBetween(state.today, targetDate));
  if (dayCount < 0) return <Badge color="muted" text={t("elapsed", { count: -dayCount })} />;
  return (
    <Badge
      color={dayCount <= MAX_HIGHLIGHTED_DAYS ? "streak" : "accent"}
      text={dayCount === 0 ? t("today") : t("remaining", { count: dayCount })}
    />
  );
}
