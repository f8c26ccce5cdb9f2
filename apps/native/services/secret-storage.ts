import * as SecureStore from "expo-secure-store";

export type SecretStorage = {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
};

export function createSecretStorage(): SecretStorage {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readSecret: (key) => SecureStore.getItemAsync(key, options),
    writeSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
