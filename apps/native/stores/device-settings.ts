import type { DeviceValue } from "./device-values";

/** The file name of the background photo. */
export const BACKGROUND_PHOTO: DeviceValue<string | null> = {
  key: "backgroundPhoto",
  initialValue: null,
};

export const REMINDERS_ENABLED: DeviceValue<boolean> = {
  key: "remindersEnabled",
  initialValue: true,
};
