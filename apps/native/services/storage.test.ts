import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import { openMmkvStorage } from "./key-value-storage";
import { createSecretStorage } from "./secret-storage";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("MMKV recovers a corrupt file", () => {
  openMmkvStorage("device");

  expect(createMMKV).toHaveBeenCalledWith({ id: "device", recoveryStrategy: "recover-on-error" });
});

test("a secret is readable after the first unlock, on this device only", async () => {
  await createSecretStorage().writeSecret("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: 1 });
});
