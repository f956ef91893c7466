import type {
  Device,
  DeviceLocale,
  SystemEvent,
  Unsubscribe,
} from "../../src/core/platform/dependencies";

export class FakeDevice implements Device {
  locale: DeviceLocale = {
    languageCodes: ["en"],
    uses24HourClock: false,
    firstWeekday: 0,
  };
  isForeground = false;
  isSessionWindowEnabled = false;
  isNavigationBarDark = true;
  isRingActive = false;
  isVibrating = false;
  singleVibrationCount = 0;
  readonly listeners = new Set<(event: SystemEvent) => Promise<void>>();

  async emit(event: SystemEvent): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }

  isInForeground(): boolean {
    return this.isForeground;
  }

  subscribe(listener: (event: SystemEvent) => Promise<void>): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getLocale(): DeviceLocale {
    return this.locale;
  }

  setSessionWindowEnabled(isEnabled: boolean): void {
    this.isSessionWindowEnabled = isEnabled;
  }

  setNavigationBarDark(isDark: boolean): void {
    this.isNavigationBarDark = isDark;
  }

  setRingActive(isActive: boolean): void {
    this.isRingActive = isActive;
  }

  setRingVibrationEnabled(isEnabled: boolean): void {
    this.isVibrating = isEnabled;
  }

  vibrateOnce(): void {
    this.singleVibrationCount += 1;
  }
}
