import { useTranslation } from "react-i18next";

export function useFormatMinutes(): (minuteCount: number) => string {
  const { t } = useTranslation("focus", { keyPrefix: "duration" });
  return (minuteCount) => {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t("minutes", { minutes });
    return minutes === 0 ? t("hours", { hours }) : t("hoursAndMinutes", { hours, minutes });
  };
}
