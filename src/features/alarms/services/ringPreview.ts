import { sessionAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import type { RingSound } from "../../../models/alarm";

const PREVIEW_VOLUME = 0.6;

/**
 * Plays the sound until the returned function is called, the app enters the
 * background or a session starts. onError runs if the sound cannot play.
 */
export function startRingPreview(
  { audioPlayer, crashReporter, device, store }: AppContext,
  sound: RingSound,
  onError: () => void,
): () => void {
  const handleError = (error: unknown) => {
    crashReporter.reportError(error, "preview ring sound");
    onError();
  };
  const pendingPlayback = audioPlayer
    .playRingSound(sound, { volume: PREVIEW_VOLUME, onError: handleError })
    .catch(handleError);

  const unsubscribeFromSession = store.sub(sessionAtom, stopPreview);
  const unsubscribeFromDevice = device.subscribe(async (event) => {
    if (event === "enteredBackground") {
      stopPreview();
    }
  });

  function stopPreview() {
    unsubscribeFromSession();
    unsubscribeFromDevice();
    // A sound that is still loading stops as soon as it plays.
    void pendingPlayback.then((playback) => playback?.stop());
  }
  return stopPreview;
}
