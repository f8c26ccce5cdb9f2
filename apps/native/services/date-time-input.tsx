import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ComponentType, ReactNode } from "react";
import { Platform } from "react-native";

export type DateTimeInputProps = {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:MM` for a time. */
  value: string;
  minDate?: string;
  maxDate?: string;
  accentColor: string;
  onChange: (value: string) => void;
  /** Draws the button on a platform whose picker is a dialog with no control of its own. */
  renderButton: (openPicker: () => void) => ReactNode;
};

export type DateTimeInputComponent = ComponentType<DateTimeInputProps>;

export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, minDate, maxDate, accentColor, onChange, renderButton } = props;
  const pickerOptions = {
    mode,
    // Any date without a daylight saving change can carry the time.
    value: parseISO(mode === "date" ? value : `2001-01-15T${value}`),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
    onChange(event: DateTimePickerEvent, date?: Date): void {
      if (event.type === "set" && date)
        onChange(format(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
    },
  };

  if (Platform.OS === "android")
    return renderButton(() => DateTimePickerAndroid.open(pickerOptions));
  return (
    <DateTimePicker
      {...pickerOptions}
      display="compact"
      accentColor={accentColor}
      accessibilityLabel={label}
    />
  );
}
