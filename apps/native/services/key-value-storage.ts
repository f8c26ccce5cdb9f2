import { createMMKV } from "react-native-mmkv";

/** The part of MMKV's interface that the app uses. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
};

export function openMmkvStorage(id: string): KeyValueStorage {
  // By default MMKV discards a corrupt file, and the queued writes with it.
  return createMMKV({ id, recoveryStrategy: "recover-on-error" });
}
