import { act, render } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { AppRoot } from "@/components/shell/app-root";
import { useSession } from "@/contexts/session-context";
import { createFakeBilling } from "@/dev/fakes/fake-billing";
import { createFakePush } from "@/dev/fakes/fake-push";
import { createEmitter } from "@/services/emitter";
import type { Services } from "@/services/services";
import type { Session } from "@/sync/session";

import type { TestDevice } from "./test-device";
import { InitialPathContext } from "./test-routes";

type RenderOptions = { path?: string; timezone?: string; services?: Partial<Services> };

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));

/** Runs the timers and requests that fall due within `milliseconds`. The device's clock stays. */
export async function advanceTimers(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app on `device`'s storage, with a stand-in for every native service. */
export async function renderApp(device: TestDevice, options: RenderOptions = {}) {
  const foreground = createEmitter();
  const networkChanges = createEmitter();
  const links = createEmitter<string>();
  const services = {
    ...device.coreServices,
    device: {
      getTimezone: () => options.timezone ?? "UTC",
      getLocale: () => ({ languageTag: "en-GB", uses24HourClock: true }),
      subscribeToForeground: foreground.subscribe,
      subscribeToNetworkChange: networkChanges.subscribe,
      subscribeToLinks: links.subscribe,
      playHaptic: jest.fn(),
      openWebPage: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    identity: { providerName: "Google", requestIdToken: jest.fn(async () => "dev:Maya") },
    push: createFakePush(),
    billing: createFakeBilling(),
    openEventStream: jest.fn(),
    ambientPlayer: { playLoop: jest.fn(async () => {}), setVolume: jest.fn(), stopLoop: jest.fn() },
    files: {
      pickFile: jest.fn(async () => null),
      renderPdf: jest.fn(async (html) => new TextEncoder().encode(html)),
    },
    photos: {
      pickPhoto: jest.fn(async () => null),
      getPhotoUri: (name) => `file:///${name}`,
      deletePhoto: jest.fn(),
    },
    sharing: {
      copyText: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
      shareFile: jest.fn(async () => {}),
    },
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    ...options.services,
  } satisfies Services;

  const observeSession = jest.fn<null, [Session]>(() => null);
  const SessionProbe = () => observeSession(useSession());
  render(
    <InitialPathContext value={options.path ?? "/"}>
      <AppRoot services={services}>
        <SessionProbe />
      </AppRoot>
    </InitialPathContext>,
  );
  // The first round loads the fonts and mounts the screens; the second answers their requests.
  await advanceTimers();
  await advanceTimers();

  const getAccount = () => observeSession.mock.calls[0][0].getState().account!;
  return {
    services,
    /** The running app's own account. `device.store` is only for writes made before rendering. */
    getAccount,
    getState: () => getAccount().store.getState(),
    emitLink: links.emit,
    async resumeAt(timestamp: string) {
      device.clock.setNow(timestamp);
      act(() => foreground.emit());
      await advanceTimers();
    },
    async setOnline(isOnline: boolean) {
      device.network.isOnline = isOnline;
      act(() => networkChanges.emit());
      await advanceTimers();
    },
  };
}
