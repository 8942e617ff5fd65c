import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";

import { BOWL_DURATION_SECONDS } from "@/constants/limits";
import { MS_PER_SECOND } from "@/constants/time";
import type { Lifecycle, SitAudio } from "@/lib/services";

/** The player belongs to no screen, so the bowl continues after navigation. */
export function createSitAudio(lifecycle: Lifecycle): SitAudio {
  let player: AudioPlayer | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  // Otherwise expo-audio resumes a half-played bowl whenever the app next returns to the front.
  lifecycle.addActiveListener((isActive) => {
    if (!isActive) player?.pause();
  });

  return {
    async acquireSession() {
      clearTimeout(releaseTimer);
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: "mixWithOthers",
      });
      await setIsAudioActiveAsync(true);
    },

    async playBowl() {
      player ??= createAudioPlayer(require("../assets/sounds/bowl.mp3"), {
        keepAudioSessionActive: true,
      });
      await player.seekTo(0);
      player.play();
    },

    releaseSession() {
      // A session that fails to deactivate is harmless, because it mixes with other audio.
      releaseTimer = setTimeout(
        () => Promise.allSettled([setIsAudioActiveAsync(false)]),
        BOWL_DURATION_SECONDS * MS_PER_SECOND,
      );
    },
  };
}
