import { setImmediate } from "node:timers/promises";

import type { Database } from "sql.js";

import type { AppDependencies } from "../../../src/core/platform/dependencies";
import { AppProcess } from "./AppProcess";
import { FakeAndroid } from "./FakeAndroid";
import { FakeFileSystem } from "./FakeFileSystem";
import { FakeIos } from "./FakeIos";
import { type AudibleSound, type OsHost, PhoneSettings } from "./FakeOs";
import { FakeServices } from "./FakeServices";
import { FakeSound } from "./FakeSound";
import { FakeSqlite } from "./FakeSqlite";
import { loadAdapters } from "./loadAdapters";
import { type Cancel, PhoneClock } from "./PhoneClock";

export const PROFILES = ["android", "iosNotifications", "alarmKit"] as const;
export type Profile = (typeof PROFILES)[number];

export interface SimulatedPhoneOptions {
  profile: Profile;
  database: Database;
  nowMs: number;
  timeZone: string;
  /** The entry point, which every launch of the process runs. */
  onLaunch: (dependencies: AppDependencies) => void;
}

/** Event loop turns without a native call, after which the process counts as idle. */
const IDLE_TURN_COUNT = 4;

/** Runs the real phone adapters on a model of the OS. See README.md. */
export class SimulatedPhone implements OsHost {
  readonly settings = new PhoneSettings();
  readonly services = new FakeServices();
  readonly clock: PhoneClock;
  readonly os: FakeAndroid | FakeIos;
  readonly fileSystem: FakeFileSystem;
  readonly sound: FakeSound;
  readonly sqlite: FakeSqlite;
  /** The name of every native method called so far. */
  readonly nativeCalls: string[] = [];
  /** Runs after each native call, to observe or to kill the process there. */
  onNativeCall: (methodName: string) => void = () => {};
  process: AppProcess | null = null;
  isPoweredOn = true;
  isScreenLocked = false;

  constructor(private readonly options: SimulatedPhoneOptions) {
    const { profile, database, nowMs, timeZone } = options;
    this.clock = new PhoneClock(nowMs, timeZone);
    this.os =
      profile === "android"
        ? new FakeAndroid(this)
        : new FakeIos(this, profile === "alarmKit");
    this.fileSystem = new FakeFileSystem(this.os.name);
    this.sound = new FakeSound(this.os, this.fileSystem);
    this.sqlite = new FakeSqlite(database, this.os.name);
    this.replaceGlobalClock();
  }

  get isPlayerPlaying(): boolean {
    return this.sound.playingPlayers.length > 0;
  }

  getAudibleSounds(): AudibleSound[] {
    const players = this.os.isPlayerMuted() ? [] : this.sound.playingPlayers;
    return [
      ...players.map(({ name }) => ({ source: "player" as const, name })),
      ...this.os.getAudibleSounds(),
    ];
  }

  /** Runs whatever is due on the way, and stops early once shouldStop returns true. */
  async advanceTo(targetMs: number, shouldStop = () => false): Promise<void> {
    do {
      await this.waitUntilIdle();
    } while (
      this.clock.runNextEntry(shouldStop() ? this.clock.nowMs : targetMs)
    );
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.clock.nowMs + durationMs);
  }

  /** Applies a change, and lets the app react to it without time passing. */
  async perform(change: () => unknown): Promise<void> {
    await change();
    await this.advanceBy(0);
  }

  async openApp(): Promise<void> {
    await this.unlockScreen();
    await this.perform(() => this.startProcess("active").setAppState("active"));
  }

  leaveApp(): Promise<void> {
    return this.perform(() => this.process?.setAppState("background"));
  }

  /** Presses the power key. */
  lockScreen(): Promise<void> {
    this.isScreenLocked = true;
    this.os.handleScreenOff();
    return this.leaveApp();
  }

  unlockScreen(): Promise<void> {
    this.isScreenLocked = false;
    return this.perform(() => this.os.handleUnlock());
  }

  pressVolumeKey(): Promise<void> {
    return this.perform(() => this.os.pressVolumeKey());
  }

  /** Swipes the ring's notification away, or presses Stop or Silence on it. */
  dismissRing(): Promise<void> {
    return this.perform(() => this.os.dismissRing());
  }

  /** The process gets no callback. Storage and the OS's triggers survive. */
  killProcess(): void {
    this.process?.kill();
    this.process = null;
    this.sound.players.clear();
    this.sqlite.closeConnection();
    this.os.handleProcessDeath();
  }

  powerOff(): void {
    this.killProcess();
    this.isPoweredOn = false;
    this.isScreenLocked = true;
    this.os.handlePowerOff();
  }

  /** The phone stays locked until unlockScreen. */
  powerOn(): Promise<void> {
    this.isPoweredOn = true;
    return this.perform(() => this.os.handleBoot());
  }

  reboot(): Promise<void> {
    this.powerOff();
    return this.powerOn();
  }

  updateApp(): Promise<void> {
    this.killProcess();
    return this.perform(() => this.os.handleAppUpdate());
  }

  setTime(nowMs: number): Promise<void> {
    this.clock.nowMs = nowMs;
    return this.perform(() => this.os.handleTimeChange());
  }

  setTimeZone(timeZone: string): Promise<void> {
    this.clock.timeZone = timeZone;
    return this.perform(() => this.os.handleTimeChange());
  }

  startProcess(appState: AppProcess["appState"] = "background"): AppProcess {
    if (this.process) {
      return this.process;
    }
    const process = new AppProcess((methodName) => {
      this.nativeCalls.push(methodName);
      this.onNativeCall(methodName);
    });
    process.appState = appState;
    this.process = process;
    const dependencies = loadAdapters({
      osName: this.os.name,
      process,
      nativeModules: {
        ...this.os.createNativeModules(process),
        RNSound: this.sound.createNativeModule(),
        SQLite: this.sqlite.createNativeModule(),
      },
      libraries: {
        ...this.services.createLibraries(process),
        "@dr.pogodin/react-native-fs": process.bindModule(
          this.fileSystem.createLibrary(),
        ),
      },
    });
    this.options.onLaunch(dependencies);
    return process;
  }

  private async waitUntilIdle(): Promise<void> {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      const callCount = this.nativeCalls.length;
      await setImmediate();
      idleTurnCount =
        this.nativeCalls.length === callCount ? idleTurnCount + 1 : 0;
    }
  }

  /** jest.restoreAllMocks undoes it. */
  private replaceGlobalClock(): void {
    const startTimer = (callback: () => void, delayMs = 0) => {
      const { process, os } = this;
      const isPaused = () =>
        !process?.isAlive ||
        (os.name === "android"
          ? !process.isInForeground
          : os.isProcessSuspended());
      return this.clock.startTimer(delayMs, callback, isPaused);
    };
    const cancelTimer = (cancel?: Cancel) => cancel?.();
    jest.spyOn(Date, "now").mockImplementation(() => this.clock.nowMs);
    jest
      .spyOn(globalThis, "setTimeout")
      .mockImplementation(startTimer as never);
    jest
      .spyOn(globalThis, "clearTimeout")
      .mockImplementation(cancelTimer as never);
  }
}
