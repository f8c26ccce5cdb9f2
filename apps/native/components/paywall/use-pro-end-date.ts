import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getLocalDate } from "@/domain/time/dates";

/** Returns the formatted date of `proUntil`, or null if the account has never been Pro. */
export function useProEndDate(): string | null {
  const { formatDate } = useFormatters();
  const { proUntil, timezone } = useAccountState((state) => state.profile);
  return proUntil && formatDate(getLocalDate(proUntil, timezone), "fullDate");
}
