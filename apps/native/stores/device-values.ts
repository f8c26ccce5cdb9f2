import { createEmitter, type Subscribe } from "@/services/emitter";
import type { JsonStorage } from "@/storage/json-storage";

/** Names a value that belongs to one account on one device, and is never synced. */
export type DeviceValue<Value> = { key: string; initialValue: Value };

export type DeviceValueStore = {
  subscribe: Subscribe;
  getValue: <Value>(definition: DeviceValue<Value>) => Value;
  setValue: <Value>(definition: DeviceValue<Value>, value: Value) => void;
};

export function createDeviceValueStore(storage: JsonStorage): DeviceValueStore {
  const values = new Map<string, unknown>();
  const changes = createEmitter();

  return {
    subscribe: changes.subscribe,

    getValue<Value>({ key, initialValue }: DeviceValue<Value>) {
      if (!values.has(key)) values.set(key, storage.readValue(`device.${key}`) ?? initialValue);
      return values.get(key) as Value;
    },

    setValue({ key }, value) {
      storage.writeValue(`device.${key}`, value);
      values.set(key, value);
      changes.emit();
    },
  };
}
