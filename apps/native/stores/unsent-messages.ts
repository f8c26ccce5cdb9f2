import type { UnsentMessage } from "@/domain/coach/chat";

import type { DeviceValue, DeviceValueStore } from "./device-values";

export const UNSENT_MESSAGES: DeviceValue<readonly UnsentMessage[]> = {
  key: "unsentMessages",
  initialValue: [],
};

function listOtherMessages(deviceValues: DeviceValueStore, messageId: string): UnsentMessage[] {
  return deviceValues.getValue(UNSENT_MESSAGES).filter(({ id }) => id !== messageId);
}

export function saveUnsentMessage(deviceValues: DeviceValueStore, message: UnsentMessage): void {
  deviceValues.setValue(UNSENT_MESSAGES, [...listOtherMessages(deviceValues, message.id), message]);
}

export function removeUnsentMessage(deviceValues: DeviceValueStore, messageId: string): void {
  deviceValues.setValue(UNSENT_MESSAGES, listOtherMessages(deviceValues, messageId));
}
