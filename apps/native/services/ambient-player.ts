import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";

type Loop = {
  asset: number;
  title: string;
  volume: number;
  /** Polled during playback, which stops once it returns true. */
  shouldStop: () => boolean;
};

/** Plays one bundled loop at a time, in the background too. */
export type AmbientPlayer = {
  playLoop: (loop: Loop) => Promise<void>;
  setVolume: (volume: number) => void;
  stopLoop: () => void;
};

export function createAmbientPlayer(): AmbientPlayer {
  let player: AudioPlayer | null = null;

  function stopLoop(): void {
    if (!player) return;
    player.removeAllListeners("playbackStatusUpdate");
    player.pause();
    player.clearLockScreenControls();
    // `remove` only unregisters the player; `release` frees its decoder.
    player.remove();
    player.release();
    player = null;
  }

  return {
    stopLoop,
    setVolume(volume) {
      if (player) player.volume = volume;
    },
    async playLoop({ asset, title, volume, shouldStop }) {
      stopLoop();
      const loopPlayer = createAudioPlayer(asset);
      player = loopPlayer;
      loopPlayer.loop = true;
      loopPlayer.volume = volume;
      // JavaScript timers stop in the background, but the player's events keep arriving.
      loopPlayer.addListener("playbackStatusUpdate", () => {
        if (shouldStop()) stopLoop();
      });
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "doNotMix",
        allowsRecording: false,
        shouldRouteThroughEarpiece: false,
      });
      if (player !== loopPlayer) return;
      // Android stops background playback after about three minutes without lock screen controls.
      loopPlayer.setActiveForLockScreen(true, { title });
      loopPlayer.play();
    },
  };
}
