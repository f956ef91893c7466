import type { Spec } from "../../../src/core/platform/phone/specs/NativeAlarmSupportAndroid";
import type { AppProcess } from "./AppProcess";
import { FakeAndroidNotifee } from "./FakeAndroidNotifee";
import { FakeDirectBoot } from "./FakeDirectBoot";
import type { AudibleSound, FakeOs, OsHost } from "./FakeOs";
import type { Cancel } from "./PhoneClock";

/** Android, with a model of the app's Kotlin module and receivers. */
export class FakeAndroid implements FakeOs {
  readonly name = "android";
  readonly notifee: FakeAndroidNotifee;
  readonly directBoot: FakeDirectBoot;
  readonly openedSettingsActions: string[] = [];
  canUseFullScreenIntent = true;
  isSessionWindowEnabled = false;
  isVibrating = false;
  private areSilenceKeysEnabled = false;
  private isUnlockedSinceBoot = true;
  private isActivityBehindLockScreen = false;

  constructor(private readonly host: OsHost) {
    this.directBoot = new FakeDirectBoot(host.clock);
    // An unlocked phone shows only a heads-up notification.
    this.notifee = new FakeAndroidNotifee(host, () => {
      this.isActivityBehindLockScreen =
        host.isScreenLocked && this.canUseFullScreenIntent;
      this.updateActivity();
    });
  }

  createNativeModules(process: AppProcess) {
    return {
      NotifeeApiModule: this.notifee.createNativeModule(),
      AlarmSupportAndroid: this.createAlarmSupport(process),
    };
  }

  /** Android freezes a cached process. */
  isProcessSuspended(): boolean {
    return this.isPlayerMuted() && !this.host.process?.runningTaskCount;
  }

  canStartAudio(): boolean {
    return true;
  }

  /** Android 17 mutes audio without a visible activity or a foreground service. */
  isPlayerMuted(): boolean {
    return (
      !this.host.process?.isInForeground && !this.notifee.serviceNotification
    );
  }

  getAudibleSounds(): AudibleSound[] {
    return [
      ...this.notifee.getAudibleSounds(),
      ...this.directBoot.getAudibleSounds(),
    ];
  }

  getNotificationTitles(): string[] {
    return [...this.notifee.displayed.values()].map(({ title }) => title ?? "");
  }

  dismissRing(): void {
    this.directBoot.silence();
    const ring = [...this.notifee.displayed.values()]
      .filter(({ android }) => android?.category === "alarm")
      .at(-1);
    if (ring) {
      this.notifee.dismiss(ring);
    }
  }

  pressVolumeKey(): void {
    if (this.areSilenceKeysEnabled && this.host.process?.isInForeground) {
      this.host.process.events.emit("onSilenceKeyPressed");
    }
  }

  handleScreenOff(): void {
    this.pressVolumeKey();
  }

  handleUnlock(): void {
    this.isActivityBehindLockScreen = false;
    if (!this.isUnlockedSinceBoot) {
      this.isUnlockedSinceBoot = true;
      this.sendSystemBroadcast(() => this.notifee.armStoredTriggers());
    }
  }

  handleProcessDeath(): void {
    this.notifee.stopService();
    this.isSessionWindowEnabled = false;
    this.isVibrating = false;
    this.areSilenceKeysEnabled = false;
    this.isActivityBehindLockScreen = false;
  }

  handlePowerOff(): void {
    this.clearAlarmsAndNotifications();
    this.isUnlockedSinceBoot = false;
  }

  handleBoot(): void {
    this.directBoot.processTriggers();
  }

  handleAppUpdate(): void {
    this.clearAlarmsAndNotifications();
    this.sendSystemBroadcast();
  }

  handleTimeChange(): void {
    if (this.isUnlockedSinceBoot) {
      this.sendSystemBroadcast();
    }
  }

  /** Also what a force stop does. notifee's store is unaffected. */
  clearAlarmsAndNotifications(): void {
    this.notifee.disarmTriggers();
    this.notifee.displayed.clear();
    this.directBoot.stop();
  }

  setExactAlarmsAllowed(isAllowed: boolean): void {
    this.notifee.canScheduleExactAlarms = isAllowed;
    this.notifee.armStoredTriggers();
    if (isAllowed) {
      this.sendSystemBroadcast();
    }
  }

  /** Models SystemChangeReceiver.kt, which holds the broadcast until its task ends. */
  private sendSystemBroadcast(runNextReceiver?: () => void): void {
    this.directBoot.stop();
    this.notifee.grantServiceExemption();
    void this.host
      .startProcess()
      .runHeadlessTask("SystemChanged")
      .then(runNextReceiver);
  }

  private updateActivity(): void {
    if (this.isActivityBehindLockScreen) {
      this.host.process?.setAppState(
        this.isSessionWindowEnabled ? "active" : "background",
      );
    }
  }

  private createAlarmSupport(process: AppProcess): Spec {
    const { clock, settings } = this.host;
    const timers = new Map<number, Cancel>();
    const createEmitter =
      (name: string) => (listener: (value: never) => unknown) =>
        process.addListener(name, listener) as never;
    return {
      getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
      getFirstWeekday: () => 1,
      startTimer: (timerId, delayMs) =>
        timers.set(
          timerId,
          clock.startTimer(
            delayMs,
            () => process.events.emit("onTimerFired", timerId),
            () => this.isProcessSuspended(),
          ),
        ),
      cancelTimer: (timerId) => timers.get(timerId)?.(),
      onTimerFired: createEmitter("onTimerFired"),
      setSessionWindowEnabled: (isEnabled) => {
        this.isSessionWindowEnabled = isEnabled;
        // The activity resumes later, on the main thread.
        clock.startTimer(0, () => this.updateActivity());
      },
      setNavigationBarDark: () => {},
      setAlarmVibrationEnabled: (isEnabled) => (this.isVibrating = isEnabled),
      setSilenceKeysEnabled: (isEnabled) =>
        (this.areSilenceKeysEnabled = isEnabled),
      onSilenceKeyPressed: createEmitter("onSilenceKeyPressed"),
      getRingStatus: async () => ({
        canUseFullScreenIntent: this.canUseFullScreenIntent,
        isAlarmChannelBlocked: false,
        isAlarmVolumeAtMinimum: settings.isAlarmVolumeAtMinimum,
        isBackgroundRestricted: false,
        isAlarmBlockedByDoNotDisturb: settings.doesDoNotDisturbBlockAlarms,
      }),
      openSettings: async (action) => {
        this.openedSettingsActions.push(action);
      },
      saveDirectBootTrigger: (id, fireAtMs, timeoutMs, channelId) =>
        this.directBoot.triggers.set(id, { fireAtMs, timeoutMs, channelId }),
      removeDirectBootTrigger: (id) => this.directBoot.triggers.delete(id),
    };
  }
}
