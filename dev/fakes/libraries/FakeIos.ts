import type { Spec } from "../../../src/core/platform/phone/specs/NativeAlarmSupportIOS";
import type { AppProcess } from "./AppProcess";
import { FakeAlarmKit } from "./FakeAlarmKit";
import { FakeIosNotifee } from "./FakeIosNotifee";
import type { AudibleSound, FakeOs, OsHost } from "./FakeOs";

/** iOS, with a model of the app's Objective-C and Swift module. */
export class FakeIos implements FakeOs {
  readonly name = "ios";
  readonly notifee: FakeIosNotifee;
  readonly alarmKit: FakeAlarmKit;
  isSessionWindowEnabled = false;
  isBackgroundTaskActive = false;

  constructor(
    private readonly host: OsHost,
    private readonly supportsAlarmKit: boolean,
  ) {
    this.notifee = new FakeIosNotifee(host);
    this.alarmKit = new FakeAlarmKit(host, () =>
      this.sendEventIfRunning("triggerDelivered"),
    );
  }

  createNativeModules(process: AppProcess) {
    return {
      NotifeeApiModule: this.notifee.createNativeModule(),
      AlarmSupportIOS: this.createAlarmSupport(process),
    };
  }

  isProcessSuspended(): boolean {
    const { process, isPlayerPlaying } = this.host;
    return (
      !process?.isInForeground &&
      !isPlayerPlaying &&
      !this.isBackgroundTaskActive
    );
  }

  /** An app in the background cannot activate an audio session that does not mix. */
  canStartAudio(isAudioSessionActive: boolean): boolean {
    const { process, settings } = this.host;
    return (
      !settings.isInCall &&
      (isAudioSessionActive || Boolean(process?.isInForeground))
    );
  }

  isPlayerMuted(): boolean {
    return false;
  }

  getAudibleSounds(): AudibleSound[] {
    return [
      ...this.notifee.getAudibleSounds(),
      ...this.alarmKit.getAudibleSounds(),
    ];
  }

  getNotificationTitles(): string[] {
    return [...this.notifee.displayed.values()].map(({ title }) => title ?? "");
  }

  dismissRing(): void {
    const notification = [...this.notifee.displayed.values()].at(-1);
    if (this.alarmKit.getAudibleSounds().length > 0) {
      // StopAlarmIntent launches the app, and its event is queued until JavaScript starts.
      this.alarmKit.stop();
      this.host.startProcess().events.emit("onSystemEvent", "ringSilenced");
    } else if (notification) {
      this.notifee.dismiss(notification);
    }
  }

  handleProcessDeath(): void {
    this.isSessionWindowEnabled = false;
    this.isBackgroundTaskActive = false;
  }

  handlePowerOff(): void {
    this.alarmKit.stop();
    this.notifee.displayed.clear();
  }

  handleTimeChange(): void {
    this.sendEventIfRunning("systemChanged");
  }

  // iOS keeps pending notifications and alarms, and tells the app nothing.
  pressVolumeKey(): void {}
  handleScreenOff(): void {}
  handleUnlock(): void {}
  handleBoot(): void {}
  handleAppUpdate(): void {}

  private sendEventIfRunning(event: string): void {
    if (!this.isProcessSuspended()) {
      this.host.process?.events.emit("onSystemEvent", event);
    }
  }

  private getAlarmAuthorization(): string {
    if (!this.supportsAlarmKit) {
      return "unsupported";
    }
    return this.alarmKit.isAuthorized ? "authorized" : "unauthorized";
  }

  private createAlarmSupport(process: AppProcess): Spec {
    const { clock, settings } = this.host;
    return {
      getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
      getFirstWeekday: () => 1,
      getOutputVolume: () => (settings.isAlarmVolumeAtMinimum ? 0 : 0.5),
      setIdleTimerDisabled: (isDisabled) =>
        (this.isSessionWindowEnabled = isDisabled),
      setBackgroundTaskActive: (isActive) =>
        (this.isBackgroundTaskActive = isActive),
      startSystemEvents: () => {},
      onSystemEvent: (listener) =>
        process.addListener("onSystemEvent", listener) as never,
      getAlarmAuthorization: () => this.getAlarmAuthorization(),
      requestAlarmAuthorization: async () => {},
      getAlarms: async () => this.alarmKit.getAlarms(),
      scheduleAlarm: async (triggerJson) =>
        this.alarmKit.schedule(JSON.parse(triggerJson)),
      cancelAlarm: async (triggerId) => this.alarmKit.cancel(triggerId),
      stopAlarm: async (triggerId) => this.alarmKit.stop(triggerId),
    };
  }
}
