import type { AmbientPlayer } from "@/services/ambient-player";

/** A browser rejects playback before the first user gesture, so a loop waits for a click. */
export function createBrowserAmbientPlayer(player: AmbientPlayer): AmbientPlayer {
  let abortController = new AbortController();
  return {
    setVolume: player.setVolume,
    stopLoop() {
      abortController.abort();
      abortController = new AbortController();
      player.stopLoop();
    },
    async playLoop(loop) {
      if (!navigator.userActivation.hasBeenActive) {
        const options = { capture: true, once: true, signal: abortController.signal };
        await new Promise((resolve) => document.addEventListener("click", resolve, options));
      }
      await player.playLoop(loop);
    },
  };
}
