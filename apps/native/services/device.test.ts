import { addNetworkStateListener } from "expo-network";
import { AppState, Linking } from "react-native";

import { createNativeDevice } from "./device";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

test("a later subscriber is served by the one native network listener", () => {
  const device = createNativeDevice();
  const listener = jest.fn();
  device.subscribeToNetworkChange(jest.fn())();
  device.subscribeToNetworkChange(listener);

  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test("only the active state counts as foreground", () => {
  const listener = jest.fn();
  createNativeDevice().subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  for (const state of ["inactive", "background", "active"] as const) emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("links start with the launch URL", async () => {
  const listener = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue("emberday://launch");

  createNativeDevice().subscribeToLinks(listener);
  await Linking.getInitialURL();
  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: "emberday://later" });

  expect(listener.mock.calls).toEqual([["emberday://launch"], ["emberday://later"]]);
});
