import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export type RingStatus = {
  canUseFullScreenIntent: boolean;
  isAlarmChannelBlocked: boolean;
  isAlarmVolumeAtMinimum: boolean;
  isBackgroundRestricted: boolean;
  isAlarmBlockedByDoNotDisturb: boolean;
};

export interface Spec extends TurboModule {
  getUtcOffsetMinutes(instantMs: number): number;
  /** 0 is Sunday. */
  getFirstWeekday(): number;

  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  readonly onTimerFired: CodegenTypes.EventEmitter<number>;

  setSessionWindowEnabled(isEnabled: boolean): void;
  setNavigationBarDark(isDark: boolean): void;
  setAlarmVibrationEnabled(isEnabled: boolean): void;
  setSilenceKeysEnabled(isEnabled: boolean): void;
  readonly onSilenceKeyPressed: CodegenTypes.EventEmitter<void>;

  getRingStatus(): Promise<RingStatus>;
  /** action is an android.provider.Settings action. */
  openSettings(action: string, includesPackage: boolean): Promise<void>;

  saveDirectBootTrigger(
    id: string,
    fireAtMs: number,
    timeoutMs: number,
    channelId: string,
  ): void;
  removeDirectBootTrigger(id: string): void;
}

export default TurboModuleRegistry.get<Spec>("AlarmSupportAndroid");
