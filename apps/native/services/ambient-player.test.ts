import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createAmbientPlayer } from "./ambient-player";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));

const RAIN = { asset: 1, title: "Rain", volume: 0.5, shouldStop: () => false };

function getNativePlayer(index = 0) {
  return jest.mocked(createAudioPlayer).mock.results[index].value;
}

beforeEach(() => jest.clearAllMocks());

test("plays the asset on a loop at the given volume", async () => {
  await createAmbientPlayer().playLoop(RAIN);

  expect(getNativePlayer()).toMatchObject({ loop: true, volume: 0.5 });
  expect(getNativePlayer().play).toHaveBeenCalledTimes(1);
});

test("configures background playback", async () => {
  await createAmbientPlayer().playLoop(RAIN);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, playsInSilentMode: true }),
  );
  expect(getNativePlayer().setActiveForLockScreen).toHaveBeenCalledWith(true, { title: "Rain" });
});

test("releases the previous loop when another starts", async () => {
  const player = createAmbientPlayer();
  await player.playLoop(RAIN);

  await player.playLoop({ ...RAIN, asset: 2 });

  expect(getNativePlayer(0).release).toHaveBeenCalledTimes(1);
  expect(getNativePlayer(1).release).not.toHaveBeenCalled();
});

test("never plays a loop that was stopped while it was starting", async () => {
  const player = createAmbientPlayer();

  const playback = player.playLoop(RAIN);
  player.stopLoop();
  await playback;

  expect(getNativePlayer().play).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])("a status update with shouldStop %s pauses %i times", async (shouldStop, pauseCount) => {
  await createAmbientPlayer().playLoop({ ...RAIN, shouldStop: () => shouldStop });
  const [, emitStatusUpdate] = getNativePlayer().addListener.mock.calls[0];

  emitStatusUpdate();

  expect(getNativePlayer().pause).toHaveBeenCalledTimes(pauseCount);
});
