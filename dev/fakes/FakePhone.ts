import type { Database } from "sql.js";

import { startApp } from "../../src/app/startApp";
import { type AppContext, createAppContext } from "../../src/core/appContext";
import type {
  AppDependencies,
  Clock,
} from "../../src/core/platform/dependencies";
import { FakeAudioPlayer } from "./FakeAudioPlayer";
import { FakeBilling } from "./FakeBilling";
import { FakeClock } from "./FakeClock";
import { FakeDevice } from "./FakeDevice";
import { FakeFileStore } from "./FakeFileStore";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeNotifier } from "./FakeNotifier";
import { FakePermissions } from "./FakePermissions";
import { FakeSqlDriver } from "./FakeSqlDriver";
import { FakeTriggerScheduler } from "./FakeTriggerScheduler";

interface FakePhoneOptions {
  apiBaseUrl: string;
  database: Database;
  nowMs: number;
  timeZone: string;
}

/** A fake of every AppDependencies interface, and the app's process on top of them. */
export class FakePhone {
  readonly audioPlayer = new FakeAudioPlayer();
  readonly device = new FakeDevice();
  readonly fileStore = new FakeFileStore();
  readonly keyValueStore = new FakeKeyValueStore();
  readonly notifier = new FakeNotifier();
  readonly permissions = new FakePermissions();
  readonly billing: FakeBilling;
  readonly clock: FakeClock;
  readonly sqlDriver: FakeSqlDriver;
  readonly triggerScheduler: FakeTriggerScheduler;
  readonly reportedErrors: { error: unknown; operation: string }[] = [];
  apiBaseUrl: string;
  isOnline = true;
  /** Null while the app's process is not running. */
  context: AppContext | null = null;

  constructor({ apiBaseUrl, database, nowMs, timeZone }: FakePhoneOptions) {
    this.apiBaseUrl = apiBaseUrl;
    this.clock = new FakeClock(nowMs, timeZone);
    this.billing = new FakeBilling(this.clock);
    this.sqlDriver = new FakeSqlDriver(database);
    this.triggerScheduler = new FakeTriggerScheduler(this.clock, async () => {
      await this.openApp();
      await this.device.emit("triggerDelivered");
    });
  }

  /** Brings the app to the foreground, and starts its process if needed. */
  async openApp(): Promise<AppContext> {
    const wasInForeground = this.device.isForeground;
    this.device.isForeground = true;
    const runningContext = this.context;
    if (runningContext !== null) {
      if (!wasInForeground) {
        await this.device.emit("enteredForeground");
      }
      return runningContext;
    }
    const context: AppContext = createAppContext(
      this.createDependencies(() => this.context === context),
    );
    this.context = context;
    await startApp(context);
    return context;
  }

  async leaveApp(): Promise<void> {
    this.device.isForeground = false;
    await this.device.emit("enteredBackground");
  }

  async pressVolumeKey(): Promise<void> {
    if (this.device.isRingActive) {
      await this.device.emit("ringSilenced");
    }
  }

  /** The process gets no callback. Storage and pending triggers survive. */
  forceQuit(): void {
    this.context = null;
    this.device.listeners.clear();
    this.device.isForeground = false;
    this.device.isRingActive = false;
    this.device.isVibrating = false;
    this.audioPlayer.playingSounds.forEach((sound) => sound.stop());
    this.notifier.ring = null;
    this.notifier.sleep = null;
  }

  private createDependencies(isProcessAlive: () => boolean): AppDependencies {
    const clock: Clock = {
      getNowMs: () => this.clock.getNowMs(),
      getUtcOffsetMinutes: this.clock.getUtcOffsetMinutes,
      startTimer: (delayMs, callback) =>
        this.clock.startTimer(delayMs, () => isProcessAlive() && callback()),
    };
    return {
      apiBaseUrl: this.apiBaseUrl,
      audioPlayer: this.audioPlayer,
      billing: this.billing,
      clock,
      crashReporter: {
        reportError: (error, operation) =>
          this.reportedErrors.push({ error, operation }),
      },
      device: this.device,
      fileStore: this.fileStore,
      keyValueStore: this.keyValueStore,
      networkMonitor: { isOnline: async () => this.isOnline },
      notifier: this.notifier,
      permissions: this.permissions,
      sqlDriver: this.sqlDriver,
      triggerScheduler: this.triggerScheduler,
    };
  }
}
