import type {
  AudioPlayer,
  Playback,
  PlaybackOptions,
} from "../../src/core/platform/dependencies";
import type { RingSound } from "../../src/models/alarm";
import type { FakeFileStore } from "../fakes/FakeFileStore";

export class BrowserAudioOutput implements AudioPlayer {
  private readonly audioContext = new AudioContext();

  constructor(private readonly fileStore: FakeFileStore) {}

  async playRingSound(
    sound: RingSound,
    options: PlaybackOptions,
  ): Promise<Playback> {
    const response = await fetch(
      new URL(
        `../../android/app/src/main/res/raw/${sound}.wav`,
        import.meta.url,
      ),
    );
    return this.play(await response.arrayBuffer(), options);
  }

  playFile(path: string, options: PlaybackOptions): Promise<Playback> {
    // decodeAudioData detaches its buffer, so it gets a copy.
    return this.play(this.fileStore.readBytes(path).slice().buffer, options);
  }

  private async play(
    bytes: ArrayBuffer,
    { volume }: PlaybackOptions,
  ): Promise<Playback> {
    const { audioContext } = this;
    const buffer = await audioContext.decodeAudioData(bytes);
    const source = new AudioBufferSourceNode(audioContext, {
      buffer,
      loop: true,
    });
    const gainNode = new GainNode(audioContext, { gain: volume });
    source.connect(gainNode).connect(audioContext.destination);
    source.start();
    void audioContext.resume();
    return {
      setVolume: (newVolume) => {
        gainNode.gain.value = newVolume;
      },
      stop: () => source.stop(),
    };
  }
}
