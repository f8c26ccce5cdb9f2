import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/list";
import { SwitchRow } from "@/components/ui/switch-row";

type PrivacyField = "shareSchedule" | "showOnGlobalLeaderboard";

type Props = {
  values: Record<PrivacyField, boolean>;
  onChange: (field: PrivacyField, isOn: boolean) => void;
};

export function PrivacySwitches({ values, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <SwitchRow
        icon="people"
        iconColor="daily"
        title={t("privacy.shareSchedule")}
        subtitle={t("privacy.shareScheduleHint")}
        isOn={values.shareSchedule}
        onChange={(isOn) => onChange("shareSchedule", isOn)}
      />
      <SwitchRow
        icon="trophy"
        iconColor="morning"
        title={t("privacy.leaderboard")}
        subtitle={t("privacy.leaderboardHint")}
        isOn={values.showOnGlobalLeaderboard}
        onChange={(isOn) => onChange("showOnGlobalLeaderboard", isOn)}
      />
    </ListCard>
  );
}
