import assert from "node:assert/strict";

import type {
  Profile,
  SimulatedPhone,
} from "../../dev/fakes/libraries/SimulatedPhone";
import { HOUR_MS, MINUTE_MS } from "../../src/core/time/durations";
import type { ScheduleModel } from "./ScheduleModel";
import { MAX_DEFERRAL_MS, type StateOracle } from "./StateOracle";
import { isOnScreen } from "./storedState";
import { getOffsetMinutes, toLocalMs } from "./zoneTable";

/** How many occurrences ring while the app does not run. */
const OCCURRENCE_COUNTS = {
  android: 20,
  iosNotifications: 21,
  alarmKit: Infinity,
};
const RETURN_COUNTS = { android: 5, iosNotifications: 11, alarmKit: 11 };

/** A ringing app reconciles every 10 s, so a wait ends after this many runs. */
const MAX_RUN_COUNT_PER_WAIT = 15;

/** Passes time, and checks that the phone sounds when it must and only when it may. */
export class SoundOracle {
  /** False from a kill between two writes until the app has run again. */
  private isPlanComplete = true;
  /** True from a change of the clock or the zone that the OS's triggers cannot follow. */
  private isPlanStale = false;
  private hasTimeChanged = false;
  /** AlarmKit may alert for a time that the clock jumped over, until it is stopped. */
  private mayAlertLate = false;
  private lastRunMs = 0;
  private runCount = 0;
  private killCount = 0;
  /** The last complete plan, which holds the returns of the session with sessionId. */
  private returnPlan: { sessionId?: string; plannedAtMs: number } | null = null;
  /** The latest local time from which the clock or the zone was changed. */
  private latestLocalMs = -Infinity;

  constructor(
    private readonly profile: Profile,
    private readonly phone: SimulatedPhone,
    private readonly model: ScheduleModel,
    private readonly state: StateOracle,
  ) {}

  recordRun(): void {
    this.isPlanComplete = true;
    this.isPlanStale = false;
    this.hasTimeChanged = false;
    this.lastRunMs = this.phone.clock.nowMs;
    this.runCount += 1;
  }

  recordKillAtWrite(): void {
    this.isPlanComplete = false;
    this.killCount += 1;
    // A reboot or an update disarms Android's triggers until the app has restored them.
    const { armedTriggers, storedTriggers } = this.phone.os.notifee;
    if (armedTriggers.size < storedTriggers.size) {
      this.returnPlan = null;
    }
  }

  /** Call it before the change. A negative shiftMs moves the local time back. */
  recordTimeChange(kind: "clock" | "zone", shiftMs: number): void {
    this.hasTimeChanged = true;
    this.mayAlertLate ||= this.profile === "alarmKit" && shiftMs > 0;
    this.returnPlan = null;
    this.latestLocalMs = Math.max(this.latestLocalMs, this.getLocalMs());
    this.isPlanStale ||=
      (shiftMs < 0 && this.model.listDue().length > 0) ||
      (kind === "zone" && this.hasTimestampTriggers());
  }

  async waitUntil(endMs: number): Promise<void> {
    const { clock } = this.phone;
    const lastRunCount = this.runCount + MAX_RUN_COUNT_PER_WAIT;
    while (clock.nowMs < endMs && this.runCount < lastRunCount) {
      const occurrenceMs = this.model.listUpcoming()[0]?.instantMs ?? Infinity;
      const deferralEndMs = this.getDeferralEndMs();
      const returnDeadlineMs = this.getReturnDeadlineMs();
      const { killCount } = this;
      const wasAudible = this.isAudible();
      const targetMs = Math.min(
        endMs,
        occurrenceMs,
        deferralEndMs,
        returnDeadlineMs,
      );

      await this.phone.advanceTo(targetMs, () => {
        this.checkCauseOfSound();
        return this.runCount >= lastRunCount || this.isAudible() !== wasAudible;
      });

      if (clock.nowMs === returnDeadlineMs && !this.isAudible()) {
        // A return that launched the app counts, although a kill then ended its sound.
        assert(
          this.killCount > killCount,
          "An unsolved Pro session did not return",
        );
      }
      if (clock.nowMs === occurrenceMs || clock.nowMs === deferralEndMs) {
        this.checkOccurrenceSound();
      }
    }
  }

  checkCauseOfSound(): void {
    const session = this.state.openSession;
    if (this.isPlanComplete) {
      this.returnPlan = this.hasTimeChanged
        ? null
        : { sessionId: session?.id, plannedAtMs: this.lastRunMs };
    }
    const maySessionRing =
      session && (session.returnMinutes !== null || !session.isSilenced);
    this.mayAlertLate &&= this.isAudible();
    if (this.isAudible() && this.isPlanComplete && !this.isPlanStale) {
      assert(
        maySessionRing || this.mayAlertLate || this.model.listDue().length > 0,
        "The phone rings with no unsolved occurrence",
      );
    }
  }

  private checkOccurrenceSound(): void {
    const isDeferred =
      isOnScreen(this.state.openSession) && this.getDeferralEndMs() < Infinity;
    const isReplayedOnAlarmKit =
      this.profile === "alarmKit" &&
      this.getLocalMs() <= this.latestLocalMs + HOUR_MS;
    const isExempt =
      !this.phone.isPoweredOn ||
      !this.isPlanComplete ||
      this.isPlanStale ||
      isDeferred ||
      isReplayedOnAlarmKit ||
      this.model.listDue().length > OCCURRENCE_COUNTS[this.profile];
    assert(isExempt || this.isAudible(), "An occurrence made no sound");
  }

  /** Returns when an occurrence that waits for a lesson must ring, or Infinity. */
  private getDeferralEndMs(): number {
    const instantMs = this.model.listDue()[0]?.instantMs ?? Infinity;
    const endMs = instantMs + MAX_DEFERRAL_MS;
    const isWaiting =
      isOnScreen(this.state.openSession) &&
      !this.hasTimeChanged &&
      instantMs <= this.lastRunMs &&
      endMs > this.phone.clock.nowMs;
    return isWaiting ? endMs : Infinity;
  }

  /** Returns when a silent Pro session must have rung again, or Infinity. */
  private getReturnDeadlineMs(): number {
    const { clock, isPoweredOn } = this.phone;
    const session = this.state.openSession;
    if (
      !session?.returnMinutes ||
      this.returnPlan?.sessionId !== session.id ||
      !isPoweredOn ||
      this.isAudible()
    ) {
      return Infinity;
    }
    const intervalMs = session.returnMinutes * MINUTE_MS;
    // A kill while the returns are being moved guarantees only the first of them.
    const [laterReturnCount, gapMs] = this.isPlanComplete
      ? [RETURN_COUNTS[this.profile] - 1, intervalMs]
      : [1, 2 * intervalMs];
    const planEndMs =
      this.returnPlan.plannedAtMs + laterReturnCount * intervalMs;
    return clock.nowMs <= planEndMs ? clock.nowMs + gapMs : Infinity;
  }

  /** Whether the OS may hold occurrences or their returns that ignore the zone. */
  private hasTimestampTriggers(): boolean {
    if (this.profile !== "alarmKit") {
      return this.profile === "android";
    }
    const { timeZone } = this.phone.clock;
    const nextMs = this.model.listUpcoming()[0]?.instantMs ?? 0;
    const doReturnsCrossDst =
      getOffsetMinutes(timeZone, nextMs) !==
      getOffsetMinutes(timeZone, nextMs + HOUR_MS);
    return (
      doReturnsCrossDst ||
      [...this.model.alarms.values()].some(
        ({ skippedDay, lastRungMs, weekdays }) =>
          skippedDay !== null ||
          (lastRungMs ?? 0) > this.lastRunMs ||
          weekdays.length === 1,
      )
    );
  }

  private getLocalMs(): number {
    return toLocalMs(this.phone.clock.timeZone, this.phone.clock.nowMs);
  }

  private isAudible(): boolean {
    return this.phone.getAudibleSounds().length > 0;
  }
}
