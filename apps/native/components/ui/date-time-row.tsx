import type { ReactNode } from "react";

import { usePalette } from "@/contexts/palette-context";
import { useFormatters, useServices } from "@/contexts/services-context";
import { MAX_DATE, MIN_DATE } from "@/domain/time/dates";
import type { DateTimeInputProps } from "@/services/date-time-input";

import { Button } from "./button";
import { ListRow, type ListRowProps } from "./list";

type Props = Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconColor"> &
  Pick<DateTimeInputProps, "mode" | "value" | "minDate" | "maxDate" | "onChange">;

export function DateTimeRow({
  mode,
  value,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { DateTimeInput } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { accent } = usePalette();
  const text = mode === "date" ? formatDate(value, "shortFullDate") : formatTime(value);
  const input = (
    <DateTimeInput
      mode={mode}
      label={rowProps.title}
      value={value}
      {...(mode === "date" && { minDate, maxDate })}
      accentColor={accent}
      onChange={onChange}
      renderButton={(openPicker) => (
        <Button label={text} variant="secondary" size="small" onPress={openPicker} />
      )}
    />
  );
  return <ListRow {...rowProps} trailing={input} />;
}
