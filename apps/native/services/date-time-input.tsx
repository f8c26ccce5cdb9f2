import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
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
    // Hermes and the system can disagree on a past date's local offset, so the picker runs in UTC.
    timeZoneName: "UTC",
    value: new Date(mode === "date" ? value : `2001-01-15T${value}:00Z`),
    minimumDate: minDate ? new Date(minDate) : undefined,
    maximumDate: maxDate ? new Date(maxDate) : undefined,
    onChange(event: DateTimePickerEvent, date?: Date): void {
      if (event.type !== "set" || !date) return;
      const timestamp = date.toISOString();
      onChange(mode === "date" ? timestamp.slice(0, 10) : timestamp.slice(11, 16));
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
