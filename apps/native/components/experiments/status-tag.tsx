import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";

import type { ExperimentStatus } from "./use-experiment-progress";

const COLOR_BY_STATUS = { running: "accent", paused: "muted", done: "success" } as const;

export function StatusTag({ status }: { status: ExperimentStatus }): ReactNode {
  const { t } = useTranslation("experiments");
  return <Badge color={COLOR_BY_STATUS[status]} text={t(`status.${status}`)} />;
}
