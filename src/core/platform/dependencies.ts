import type { RingSound } from "../../models/alarm";
import type { Billing } from "./billing";
import type { Permissions } from "./permissions";
import type { TriggerScheduler } from "./triggerScheduler";

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** From the OS's current zone, positive east of UTC. Callers pass it on unbound. */
  getUtcOffsetMinutes: (instantMs: number) => number;
  /** A one-shot timer that also fires in the background. Returns its cancel function. */
  startTimer(delayMs: number, callback: () => unknown): Unsubscribe;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDriver {
  /** Runs one SELECT. Android binds its parameters as strings, so null is not allowed. */
  query<Row>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs the statements in one transaction, and rolls back if one fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Playback {
  setVolume(volume: number): void;
  /** Stops and releases the sound. Later calls do nothing. */
  stop(): void;
}

export interface PlaybackOptions {
  /** From 0 to 1. */
  volume: number;
  /** Called when the sound ends for any reason other than stop(). */
  onError: (error: Error) => void;
}

/** Both methods loop, resolve once the sound plays, and reject if it cannot. */
export interface AudioPlayer {
  /** Plays a bundled sound on the alarm stream, through silent mode. */
  playRingSound(sound: RingSound, options: PlaybackOptions): Promise<Playback>;
  /** Plays a FileStore path on the media stream, with no gap between loops. */
  playFile(path: string, options: PlaybackOptions): Promise<Playback>;
}

export interface DownloadRequest {
  url: string;
  path: string;
  /** Aborting stops the transfer and rejects the download. */
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

/** Paths are file names in a private directory that the OS does not back up. */
export interface FileStore {
  /** Resolves with the HTTP status. The file may be partial, whatever the outcome. */
  downloadFile(request: DownloadRequest): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  /** Lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Replaces the file at targetPath, if there is one. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if there is no such file. */
  deleteFile(path: string): Promise<void>;
}

export interface NetworkMonitor {
  /** False only when the OS knows that there is no connection. */
  isOnline(): Promise<boolean>;
}

export interface CrashReporter {
  /** Queues a non-fatal error. operation names what failed, never lesson content. */
  reportError(error: unknown, operation: string): void;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** Notifications that the running app posts, as opposed to scheduled triggers. */
export interface Notifier {
  /**
   * Shows or updates the ring notification, which opens the app and keeps the
   * process alive. It is silent unless fallbackSound is given.
   */
  showRing(
    text: NotificationText,
    fallbackSound: RingSound | null,
  ): Promise<void>;
  hideRing(): Promise<void>;
  /** Keeps the process alive for a sleep sound. A ring notification takes precedence. */
  showSleep(text: NotificationText, stopLabel: string): Promise<void>;
  hideSleep(): Promise<void>;
  showMissedAlarm(text: NotificationText): Promise<void>;
}

export type SystemEvent =
  | "enteredForeground"
  | "enteredBackground"
  | "triggerDelivered"
  /** A volume or power key during a ring, or a dismissed ring notification. */
  | "ringSilenced"
  /** A reboot, an app update, or a change of the clock or the time zone. */
  | "systemChanged"
  | "networkReconnected"
  | "sleepStopPressed";

export interface DeviceLocale {
  /** The user's preferred languages as ISO 639-1 codes, best first. */
  languageCodes: string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Device {
  /** iOS "inactive" counts as the foreground. */
  isInForeground(): boolean;
  /** The OS keeps a background process running until the listener's promise settles. */
  subscribe(listener: (event: SystemEvent) => Promise<void>): Unsubscribe;
  getLocale(): DeviceLocale;
  /** While enabled, the app shows over the lock screen and the screen stays on. */
  setSessionWindowEnabled(isEnabled: boolean): void;
  /** Android's bar with the back and home buttons. */
  setNavigationBarDark(isDark: boolean): void;
  /** While true, volume and power keys emit "ringSilenced". */
  setRingActive(isActive: boolean): void;
  setRingVibrationEnabled(isEnabled: boolean): void;
  vibrateOnce(): void;
}

/** Everything that an entry point injects into the app. */
export interface AppDependencies {
  apiBaseUrl: string;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  device: Device;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  permissions: Permissions;
  sqlDriver: SqlDriver;
  triggerScheduler: TriggerScheduler;
}
