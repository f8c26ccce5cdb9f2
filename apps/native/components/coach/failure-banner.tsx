import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { useProGate } from "@/components/paywall/use-pro-gate";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getLocalTime } from "@/domain/time/dates";

import { useAllowance } from "./use-allowance";

export function FailureBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation("coach");
  const code = getErrorCode(error);
  const isLimit = code === "free_limit_reached" || code === "pro_limit_reached";
  return isLimit ? <LimitBanner code={code} /> : <ErrorBanner text={t("unavailable")} />;
}

/** Disappears once the limit has reset, or a purchase has raised it. */
function LimitBanner({ code }: { code: "free_limit_reached" | "pro_limit_reached" }): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "failures" });
  const { formatTime } = useFormatters();
  const { requirePro } = useProGate();
  const allowance = useAllowance();
  const timezone = useAccountState((state) => state.profile.timezone);
  if (allowance?.remainingMessageCount !== 0) return null;

  // After a change of time zone, the limit still resets at the previous zone's midnight.
  const resetTime = getLocalTime(allowance.resetsAt, timezone);
  const time = resetTime === "00:00" ? t("midnight") : formatTime(resetTime);
  const message = t(code, { time });
  if (code === "pro_limit_reached") return <Banner icon="hourglass-outline" text={message} />;
  return (
    <Card tone="accent" className="flex-row items-center gap-3 py-3 pr-3">
      <Text role="status" aria-live="polite" variant="caption" className="flex-1">
        {message}
      </Text>
      <Button size="small" label={t("upgrade")} onPress={() => requirePro("coach")} />
    </Card>
  );
}
