import type { AppProcess } from "./AppProcess";
import type { PhoneClock } from "./PhoneClock";

export interface AudibleSound {
  source: "player" | "notification" | "directBoot" | "alarmKit";
  /** The file name without its directory and extension. */
  name: string;
}

/** What the user can change in the system settings. */
export class PhoneSettings {
  areNotificationsAllowed = true;
  isSilentModeOn = false;
  isAlarmVolumeAtMinimum = false;
  doesDoNotDisturbBlockAlarms = false;
  isInCall = false;
}

/** The parts of the phone that an OS fake uses. */
export interface OsHost {
  readonly clock: PhoneClock;
  readonly settings: PhoneSettings;
  readonly process: AppProcess | null;
  readonly isPoweredOn: boolean;
  readonly isScreenLocked: boolean;
  readonly isPlayerPlaying: boolean;
  /** Starts the process in the background, unless it is running. */
  startProcess(): AppProcess;
}

/** The behaviour in which Android and iOS differ. */
export interface FakeOs {
  readonly name: "android" | "ios";
  readonly isSessionWindowEnabled: boolean;
  /** Keyed by the names that JavaScript looks the modules up with. */
  createNativeModules(process: AppProcess): Record<string, object>;
  isProcessSuspended(): boolean;
  canStartAudio(isAudioSessionActive: boolean): boolean;
  isPlayerMuted(): boolean;
  getAudibleSounds(): AudibleSound[];
  getNotificationTitles(): string[];
  dismissRing(): void;
  pressVolumeKey(): void;
  handleScreenOff(): void;
  handleUnlock(): void;
  handleProcessDeath(): void;
  handlePowerOff(): void;
  handleBoot(): void;
  handleAppUpdate(): void;
  handleTimeChange(): void;
}
