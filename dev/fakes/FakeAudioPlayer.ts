import type {
  AudioPlayer,
  Playback,
  PlaybackOptions,
} from "../../src/core/platform/dependencies";
import type { RingSound } from "../../src/models/alarm";

export interface PlayingSound extends PlaybackOptions {
  /** The RingSound or the file path. */
  source: string;
  stop(): void;
}

/** Records what plays. An output, such as the browser's, makes it audible too. */
export class FakeAudioPlayer implements AudioPlayer {
  playingSounds: PlayingSound[] = [];
  shouldFail = false;
  output: AudioPlayer | null = null;

  playRingSound(sound: RingSound, options: PlaybackOptions): Promise<Playback> {
    return this.play(sound, options, () =>
      this.output?.playRingSound(sound, options),
    );
  }

  playFile(path: string, options: PlaybackOptions): Promise<Playback> {
    return this.play(path, options, () => this.output?.playFile(path, options));
  }

  private async play(
    source: string,
    options: PlaybackOptions,
    startOutput: () => Promise<Playback> | undefined,
  ): Promise<Playback> {
    if (this.shouldFail) {
      throw new Error(`Cannot load sound "${source}"`);
    }
    const outputPlayback = await startOutput();
    const sound: PlayingSound = {
      ...options,
      source,
      stop: () => {
        outputPlayback?.stop();
        this.playingSounds = this.playingSounds.filter(
          (other) => other !== sound,
        );
      },
    };
    this.playingSounds.push(sound);
    return {
      stop: sound.stop,
      setVolume: (volume) => {
        outputPlayback?.setVolume(volume);
        sound.volume = volume;
      },
    };
  }
}
