import { DAY_MS, MINUTE_MS } from "../../src/core/time/durations";
import { toInstantMs, toLocalMs } from "./zoneTable";

export interface ModelSchedule {
  minuteOfDay: number;
  weekdays: number[];
}

/** Days are local dates, counted from 1 January 1970. */
interface ModelAlarm extends ModelSchedule {
  id: string;
  isEnabled: boolean;
  /** The first day whose occurrence the app has not accounted for. */
  nextDay: number;
  skippedDay: number | null;
  lastRungMs: number | null;
}

export interface ModelOccurrence {
  alarm: ModelAlarm;
  day: number;
  instantMs: number;
}

const EPOCH_WEEKDAY = 4;

/** Says from the product's rules alone which occurrences exist. */
export class ScheduleModel {
  readonly alarms = new Map<string, ModelAlarm>();

  constructor(private readonly clock: { nowMs: number; timeZone: string }) {}

  saveAlarm(id: string, schedule: ModelSchedule): void {
    const previous = this.alarms.get(id);
    const isSameSchedule =
      previous?.minuteOfDay === schedule.minuteOfDay &&
      String(previous.weekdays) === String(schedule.weekdays);
    this.alarms.set(id, {
      skippedDay: null,
      lastRungMs: null,
      ...(isSameSchedule && previous),
      ...schedule,
      id,
      isEnabled: true,
      nextDay: 0,
    });
    this.restartFromNow();
  }

  toggleAlarm(alarm: ModelAlarm): void {
    alarm.isEnabled = !alarm.isEnabled;
    alarm.skippedDay = null;
    this.restartFromNow();
  }

  toggleSkip(alarm: ModelAlarm): void {
    const next = this.listUpcoming().find((other) => other.alarm === alarm);
    alarm.skippedDay = alarm.skippedDay === null ? (next?.day ?? null) : null;
    this.restartFromNow();
  }

  /** Returns the occurrences up to now that are not accounted for, oldest first. */
  listDue(): ModelOccurrence[] {
    return this.listUntil(this.clock.nowMs);
  }

  listUpcoming(): ModelOccurrence[] {
    const { nowMs } = this.clock;
    return this.listUntil(nowMs + 22 * DAY_MS).filter(
      ({ instantMs }) => instantMs > nowMs,
    );
  }

  /** Whether DST skips the time of an alarm around its next occurrences. */
  hasOccurrenceInDstGap(): boolean {
    return [...this.alarms.values()].some((alarm) =>
      Array.from({ length: 30 }, (_, index) => alarm.nextDay - 14 + index).some(
        (day) => {
          const localMs = toLocalMs(
            this.clock.timeZone,
            this.getInstantMs(alarm, day),
          );
          return localMs % DAY_MS !== alarm.minuteOfDay * MINUTE_MS;
        },
      ),
    );
  }

  /** Marks every due occurrence as accounted for. */
  consumeDue(rungOccurrences: ModelOccurrence[]): void {
    for (const { alarm } of this.listDue()) {
      alarm.isEnabled = alarm.weekdays.length > 0;
    }
    for (const { alarm, instantMs } of rungOccurrences) {
      alarm.lastRungMs = instantMs;
    }
    this.restartFromNow();
  }

  private restartFromNow(): void {
    const { nowMs, timeZone } = this.clock;
    for (const alarm of this.alarms.values()) {
      const hasPassed = (day: number) => this.getInstantMs(alarm, day) <= nowMs;
      if (alarm.skippedDay !== null && hasPassed(alarm.skippedDay)) {
        alarm.skippedDay = null;
      }
      alarm.nextDay = Math.floor(toLocalMs(timeZone, nowMs) / DAY_MS);
      while (
        hasPassed(alarm.nextDay) ||
        !this.isRingDay(alarm, alarm.nextDay)
      ) {
        alarm.nextDay += 1;
      }
    }
  }

  private listUntil(endMs: number): ModelOccurrence[] {
    const occurrences: ModelOccurrence[] = [];
    for (const alarm of this.alarms.values()) {
      const lastDay = alarm.weekdays.length > 0 ? Infinity : alarm.nextDay;
      for (let day = alarm.nextDay; alarm.isEnabled && day <= lastDay; day++) {
        const instantMs = this.getInstantMs(alarm, day);
        if (instantMs > endMs) {
          break;
        }
        if (this.isRingDay(alarm, day)) {
          occurrences.push({ alarm, day, instantMs });
        }
      }
    }
    return occurrences.sort(
      (first, second) => first.instantMs - second.instantMs,
    );
  }

  private isRingDay(alarm: ModelAlarm, day: number): boolean {
    const { weekdays, skippedDay, lastRungMs } = alarm;
    return (
      (weekdays.length === 0 || weekdays.includes((day + EPOCH_WEEKDAY) % 7)) &&
      day !== skippedDay &&
      this.getInstantMs(alarm, day) !== lastRungMs
    );
  }

  private getInstantMs({ minuteOfDay }: ModelAlarm, day: number): number {
    return toInstantMs(
      this.clock.timeZone,
      day * DAY_MS + minuteOfDay * MINUTE_MS,
    );
  }
}
