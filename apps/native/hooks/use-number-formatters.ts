import { useTranslation } from "react-i18next";

type NumberFormatters = {
  formatNumber: (value: number) => string;
  /** A null `percent` is formatted as a dash. */
  formatPercent: (percent: number | null) => string;
};

export function useNumberFormatters(): NumberFormatters {
  const { t } = useTranslation("common", { keyPrefix: "numbers" });

  return {
    formatNumber: (value) => t("plain", { value }),
    formatPercent: (percent) => (percent === null ? t("none") : t("percent", { percent })),
  };
}
