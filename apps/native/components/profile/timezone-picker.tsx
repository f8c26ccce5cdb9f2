import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getLocalTime } from "@/domain/time/dates";
import { describeTimezone, searchTimezones } from "@/domain/time/timezones";
import { useDeviceTimezone } from "@/hooks/use-device-timezone";

const MAX_RESULT_COUNT = 20;

type Props = { value: string; onChange: (timezone: string) => void };

export function TimezonePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const deviceTimezone = useDeviceTimezone();
  const { formatTime } = useFormatters();
  const now = useAccountState((state) => state.minuteTimestamp);
  const [query, setQuery] = useState("");
  const candidates = query.trim()
    ? searchTimezones(query)
    : [...new Set([value, deviceTimezone])].map(describeTimezone);
  const entries = candidates.slice(0, MAX_RESULT_COUNT);

  return (
    <>
      <TextField
        label={t("timezones.search")}
        placeholder={t("timezones.placeholder")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {entries.length === 0 ? (
        <Text color="muted" className="py-4 text-center">
          {t("timezones.empty")}
        </Text>
      ) : (
        <ListCard>
          {entries.map(({ timezone, city, region }) => {
            const isSelected = timezone === value;
            return (
              <Touchable
                key={timezone}
                role="radio"
                aria-label={city}
                aria-checked={isSelected}
                onPress={() => onChange(timezone)}
              >
                <ListRow
                  title={city}
                  subtitle={region}
                  leading={
                    <Icon
                      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                      color={isSelected ? "accent" : "muted"}
                      size={26}
                    />
                  }
                  trailing={
                    <Text variant="caption" weight="semibold" color="muted">
                      {formatTime(getLocalTime(now, timezone))}
                    </Text>
                  }
                />
              </Touchable>
            );
          })}
        </ListCard>
      )}
    </>
  );
}
