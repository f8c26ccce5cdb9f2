import { useTranslation } from "react-i18next";

import { roundDuration } from "@/domain/durations";

export function useDurationFormatter(): (milliseconds: number) => string {
  const { t } = useTranslation("social", { keyPrefix: "duration" });
  return (milliseconds) => {
    const { unit, count } = roundDuration(milliseconds);
    return t(unit, { count });
  };
}
