import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { AudioPlayer, Playback, PlaybackOptions } from "../dependencies";
import { getAbsolutePath } from "./fileStore";

type Category = "Alarm" | "Playback";

const LOOP_FOREVER = -1;
const isAndroid = Platform.OS === "android";

function loadSound(source: string, category: Category): Promise<Sound> {
  // The category is global and applies when a sound loads. Android must mix,
  // or any loss of audio focus pauses the sound. iOS must not mix, or the
  // library passes an option that the Playback category rejects.
  Sound.setCategory(category, isAndroid);
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(source, "", (failure) => {
      if (failure) {
        reject(new Error(`Cannot load ${source}: ${JSON.stringify(failure)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

function playLoop(sound: Sound, options: PlaybackOptions): Promise<Playback> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;

    function handleFailure() {
      if (!sound.isLoaded()) {
        return;
      }
      sound.release();
      const reportFailure = hasStarted ? options.onError : reject;
      reportFailure(new Error("The sound is not playing."));
    }

    sound.setVolume(options.volume).setNumberOfLoops(LOOP_FOREVER);
    // A loop never completes, so any completion is a failure.
    sound.play(handleFailure);
    // play() does not report that iOS refused the audio session.
    sound.getCurrentTime((_seconds, isPlaying) => {
      if (!isPlaying) {
        handleFailure();
        return;
      }
      hasStarted = true;
      resolve({
        setVolume: (volume) => sound.setVolume(volume),
        // iOS restarts a stopped sound after an interruption, but not a released one.
        stop: () => sound.release(),
      });
    });
  });
}

export const audioPlayer: AudioPlayer = {
  async playRingSound(ringSound, options) {
    const sound = isAndroid
      ? await loadSound(ringSound, "Alarm")
      : await loadSound(`${Sound.MAIN_BUNDLE}/${ringSound}.wav`, "Playback");
    return playLoop(sound, options);
  },
  async playFile(path, options) {
    const sound = await loadSound(getAbsolutePath(path), "Playback");
    return playLoop(sound, options);
  },
};
