import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import type { Experiment, Variant } from "@/domain/experiments";

import type { ExperimentStatus } from "./use-experiment-progress";

const COLOR_BY_STATUS = { running: "accent", paused: "muted", done: "success" } as const;

export function ExperimentStatusBadge({ status }: { status: ExperimentStatus }): ReactNode {
  const { t } = useTranslation("experiments");
  return <Badge color={COLOR_BY_STATUS[status]} text={t(`status.${status}`)} />;
}

type VerdictBadgeProps = { result: Experiment["result"]; variant: Variant };

/** Marks `variant` if the server's test favours it. A higher mean alone is not enough. */
export function VerdictBadge({ result, variant }: VerdictBadgeProps): ReactNode {
  const { t } = useTranslation("experiments");
  if (result?.leadingVariant !== variant) return null;
  const color = result.verdict === "winner" ? "accent" : "muted";
  return <Badge color={color} text={t(`verdicts.${result.verdict}`)} />;
}
