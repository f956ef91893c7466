import type { AlarmKitAlarm } from "../../../src/core/platform/phone/specs/NativeAlarmSupportIOS";
import type { Trigger } from "../../../src/core/platform/triggerScheduler";
import { getNextOccurrence } from "../../../src/core/time/occurrence";
import type { AudibleSound, OsHost } from "./FakeOs";
import type { Cancel } from "./PhoneClock";

interface ScheduledAlarm extends AlarmKitAlarm {
  trigger: Trigger;
  cancel?: Cancel;
}

/** Models AlarmKit behind AlarmKitScheduler.swift. */
export class FakeAlarmKit {
  isAuthorized = true;
  /** The real limit is not documented. */
  maxAlarmCount = 100;
  /** How long after its time an alarm starts alerting. */
  alertDelayMs = 0;
  private readonly alarms = new Set<ScheduledAlarm>();

  constructor(
    private readonly host: OsHost,
    private readonly onAlert: () => void,
  ) {}

  getAlarms(): AlarmKitAlarm[] {
    return [...this.alarms].map(({ id, isAlerting, isRepeating }) => ({
      id,
      isAlerting,
      isRepeating,
    }));
  }

  /** iOS shows one alert at a time. */
  getAudibleSounds(): AudibleSound[] {
    return [...this.alarms]
      .filter(({ isAlerting }) => isAlerting)
      .slice(-1)
      .map(({ trigger }) => ({ source: "alarmKit", name: trigger.sound }));
  }

  schedule(trigger: Trigger): void {
    const { timing } = trigger;
    if (!this.isAuthorized) {
      throw new Error("AlarmKit is not authorized");
    }
    if (this.alarms.size >= this.maxAlarmCount) {
      throw new Error("maximumLimitReached");
    }
    if (
      timing.type === "timestamp" &&
      timing.fireAtMs <= this.host.clock.nowMs
    ) {
      throw new Error("The fixed date is in the past");
    }
    const isRepeating =
      timing.type === "wallClock" && timing.schedule.weekdays.length > 0;
    const alarm = { id: trigger.id, isAlerting: false, isRepeating, trigger };
    this.alarms.add(alarm);
    this.arm(alarm);
  }

  cancel(id: string): void {
    for (const alarm of this.alarms) {
      if (alarm.id === id && !alarm.isAlerting) {
        alarm.cancel?.();
        this.alarms.delete(alarm);
      }
    }
  }

  /** Without an id, stops every alert. */
  stop(id?: string): void {
    for (const alarm of this.alarms) {
      if (alarm.isAlerting && alarm.id === (id ?? alarm.id)) {
        alarm.isAlerting = false;
        if (!alarm.isRepeating) {
          this.alarms.delete(alarm);
        }
      }
    }
  }

  private arm(alarm: ScheduledAlarm): void {
    const { clock } = this.host;
    const { timing } = alarm.trigger;
    const startAlert = () => {
      alarm.isAlerting = true;
      if (alarm.isRepeating) {
        this.arm(alarm);
      }
      if (this.host.isPoweredOn && this.isAuthorized) {
        this.onAlert();
      } else {
        this.stop(alarm.id);
      }
    };
    const fireAlarm = () => {
      if (this.alertDelayMs > 0) {
        alarm.cancel = clock.startTimer(this.alertDelayMs, startAlert);
      } else {
        startAlert();
      }
    };
    alarm.cancel =
      timing.type === "timestamp"
        ? clock.schedule(() => timing.fireAtMs, fireAlarm)
        : clock.scheduleLocalTime(
            getNextOccurrence(
              timing.schedule,
              clock.nowMs,
              clock.getUtcOffsetMinutes,
            ),
            fireAlarm,
          );
  }
}
