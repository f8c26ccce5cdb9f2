import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";

/** Plays one bundled loop at a time, in the background too. */
export type AmbientPlayer = {
  playLoop: (loop: { asset: number; title: string; volume: number }) => Promise<void>;
  setVolume: (volume: number) => void;
  stopLoop: () => void;
};

export function createAmbientPlayer(): AmbientPlayer {
  let player: AudioPlayer | null = null;

  function stopLoop(): void {
    player?.pause();
    player?.clearLockScreenControls();
    player?.remove();
    player = null;
  }

  return {
    stopLoop,
    setVolume(volume) {
      if (player) player.volume = volume;
    },
    async playLoop({ asset, title, volume }) {
      stopLoop();
      const loopPlayer = createAudioPlayer(asset);
      player = loopPlayer;
      loopPlayer.loop = true;
      loopPlayer.volume = volume;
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
