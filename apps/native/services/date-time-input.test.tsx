import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button, Platform } from "react-native";

import { NativeDateTimeInput } from "./date-time-input";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the platform's picker received. */
function openPicker(mode: "date" | "time", value: string, onChange = jest.fn()) {
  const renderButton = (onPress) => <Button title="Open" onPress={onPress} />;
  render(
    <NativeDateTimeInput
      {...{ mode, value, onChange, renderButton }}
      label="When"
      accentColor="#000000"
    />,
  );
  if (Platform.OS === "ios") return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByRole("button"));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test("the picker opens on the date, in UTC", () => {
  expect(openPicker("date", "2027-03-14")).toMatchObject({
    value: new Date("2027-03-14T00:00:00Z"),
    timeZoneName: "UTC",
  });
});

test.each([
  ["date", "2027-03-14", "2027-04-02"],
  ["time", "07:30", "18:05"],
] as const)("a chosen %s is reported as text", (mode, value, expected) => {
  const onChange = jest.fn();

  openPicker(mode, value, onChange).onChange({ type: "set" }, new Date("2027-04-02T18:05:00Z"));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test("cancelling reports nothing", () => {
  const onChange = jest.fn();

  openPicker("time", "07:30", onChange).onChange({ type: "dismissed" }, new Date());

  expect(onChange).not.toHaveBeenCalled();
});
