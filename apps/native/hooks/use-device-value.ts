import { useSyncExternalStore } from "react";

import { useAccount } from "@/contexts/account-context";
import type { DeviceValue } from "@/stores/device-values";

export function useDeviceValue<Value>(
  definition: DeviceValue<Value>,
): [Value, (value: Value) => void] {
  const { deviceValues } = useAccount();
  const value = useSyncExternalStore(deviceValues.subscribe, () =>
    deviceValues.getValue(definition),
  );
  return [value, (nextValue) => deviceValues.setValue(definition, nextValue)];
}
