import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export type AlarmKitAlarm = {
  id: string;
  isAlerting: boolean;
  isRepeating: boolean;
};

export interface Spec extends TurboModule {
  getUtcOffsetMinutes(instantMs: number): number;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** The media volume, from 0 to 1. */
  getOutputVolume(): number;
  setIdleTimerDisabled(isDisabled: boolean): void;
  /** While true, iOS delays suspending the app, by about 30 s at most. */
  setBackgroundTaskActive(isActive: boolean): void;

  /** Starts onSystemEvent, beginning with the events since the launch. */
  startSystemEvents(): void;
  /** "systemChanged", "triggerDelivered" or "ringSilenced". */
  readonly onSystemEvent: CodegenTypes.EventEmitter<string>;

  /** "unsupported" before iOS 26, otherwise "authorized" or "unauthorized". */
  getAlarmAuthorization(): string;
  requestAlarmAuthorization(): Promise<void>;
  getAlarms(): Promise<AlarmKitAlarm[]>;
  /** triggerJson is a serialized Trigger. */
  scheduleAlarm(triggerJson: string): Promise<void>;
  /** Does nothing while the alarm is alerting. */
  cancelAlarm(triggerId: string): Promise<void>;
  /** Does nothing unless the alarm is alerting. */
  stopAlarm(triggerId: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>("AlarmSupportIOS");
