import path from "node:path";

import { RING_SOUNDS } from "../../../src/models/alarm";
import type { FakeFileSystem } from "./FakeFileSystem";
import type { FakeOs } from "./FakeOs";

const BUNDLE_DIRECTORY = "/bundle";

interface Player {
  name: string;
  /** The global category at the time of loading. */
  category: string;
  volume: number;
  isLooping: boolean;
  isPlaying: boolean;
  onCompletion?: (isSuccess: boolean) => void;
}

/** react-native-sound's native module, as patched. */
export class FakeSound {
  readonly players = new Map<number, Player>();
  failsToLoad = false;
  /** Android audio focus requests, each of which can pause a call's or another app's audio. */
  focusRequestCount = 0;

  constructor(
    private readonly os: FakeOs,
    private readonly fileSystem: FakeFileSystem,
  ) {}

  get playingPlayers(): Player[] {
    return [...this.players.values()].filter(({ isPlaying }) => isPlaying);
  }

  failPlayback(): void {
    for (const player of this.playingPlayers) {
      player.isPlaying = false;
      player.onCompletion?.(false);
    }
  }

  createNativeModule() {
    let category = "Ambient";
    let mixesWithOthers = true;
    // The audio session outlasts its last player until iOS suspends the app.
    let playbackEndMs: number | null = null;
    const updatePlayer = (key: number, fields: Partial<Player>) =>
      Object.assign(this.players.get(key) ?? {}, fields);
    return {
      getDirectories: () => ({ MainBundlePath: BUNDLE_DIRECTORY }),
      setCategory: (newCategory: string, mixWithOthers: boolean) => {
        // iOS knows no "Alarm", and rejects the options that the library sets for mixing.
        if (
          this.os.name === "android" ||
          (newCategory !== "Alarm" && !mixWithOthers)
        ) {
          category = newCategory;
          mixesWithOthers = mixWithOthers;
        }
      },
      prepare: (
        source: string,
        key: number,
        _options: object,
        callback: (error: object | null) => void,
      ) => {
        const canLoad = !this.failsToLoad && this.hasSource(source);
        if (canLoad) {
          const { name } = path.parse(source);
          this.players.set(key, {
            name,
            category,
            volume: 1,
            isLooping: false,
            isPlaying: false,
          });
        }
        queueMicrotask(() =>
          callback(
            canLoad ? null : { code: -1, message: "resource not found" },
          ),
        );
      },
      play: (key: number, onCompletion: Player["onCompletion"]) => {
        this.focusRequestCount += Number(
          this.os.name === "android" && !mixesWithOthers,
        );
        const isPlaying = this.os.canStartAudio(playbackEndMs === Date.now());
        updatePlayer(key, { isPlaying, onCompletion });
      },
      getCurrentTime: (
        key: number,
        callback: (seconds: number, isPlaying: boolean) => void,
      ) =>
        queueMicrotask(() =>
          callback(0, Boolean(this.players.get(key)?.isPlaying)),
        ),
      setVolume: (key: number, left: number, right?: number) => {
        if (right === undefined) {
          throw new Error("setVolume expects 3 arguments");
        }
        updatePlayer(key, { volume: left });
      },
      setLooping: (key: number, isLooping: boolean) =>
        updatePlayer(key, { isLooping }),
      setNumberOfLoops: (key: number, loopCount: number) =>
        updatePlayer(key, { isLooping: loopCount < 0 }),
      release: (key: number) => {
        if (this.players.get(key)?.isPlaying) {
          playbackEndMs = Date.now();
        }
        this.players.delete(key);
      },
    };
  }

  private hasSource(source: string): boolean {
    const isBundled = RING_SOUNDS.some(
      (sound) =>
        source ===
        (this.os.name === "android"
          ? sound
          : `${BUNDLE_DIRECTORY}/${sound}.wav`),
    );
    return (
      isBundled || (this.fileSystem.files.has(source) && !source.includes(" "))
    );
  }
}
