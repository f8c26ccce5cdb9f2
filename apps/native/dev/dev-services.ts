import Constants from "expo-constants";
import { Platform } from "react-native";

import { createEmitter } from "@/services/emitter";
import { createNativeServices } from "@/services/native-services";
import type { Services } from "@/services/services";

import { createBrowserStandIns } from "./browser/stand-ins";
import { createFakeBilling, type FakeBilling } from "./fakes/fake-billing";
import { createFakeIdentity, type FakeIdentity } from "./fakes/fake-identity";
import { createFakePush, withFakeToken, type FakePush } from "./fakes/fake-push";

declare global {
  /** Set by the end-to-end tests, each worker of which has its own server. */
  var emberdayDevApiUrl: string | undefined;
}

export type DevControls = {
  identity: FakeIdentity;
  billing: FakeBilling;
  /** Null on a phone, which shows real notifications. */
  push: FakePush | null;
  /** Makes the app sync and refetch, as a network change does. */
  triggerSync: () => void;
};

function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
  return globalThis.emberdayDevApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8000`;
}

export function createDevServices(): { services: Services; controls: DevControls } {
  const isBrowser = Platform.OS === "web";
  const identity = createFakeIdentity();
  const billing = createFakeBilling();
  const push = isBrowser ? createFakePush() : null;
  const native = createNativeServices(getDevApiUrl(), identity);
  const networkChanges = createEmitter();
  native.device.subscribeToNetworkChange(networkChanges.emit);

  return {
    services: {
      ...native,
      ...(isBrowser && createBrowserStandIns(native)),
      device: { ...native.device, subscribeToNetworkChange: networkChanges.subscribe },
      billing,
      push: push ?? withFakeToken(native.push),
    },
    controls: { identity, billing, push, triggerSync: networkChanges.emit },
  };
}
