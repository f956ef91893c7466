import {
  type Alarm,
  type AlarmSchedule,
  MAX_ALARM_COUNT,
} from "../../../models/alarm";

export class AlarmLimitError extends Error {
  constructor() {
    super(`The alarm count would exceed MAX_ALARM_COUNT (${MAX_ALARM_COUNT})`);
  }
}

export class DuplicateAlarmError extends Error {
  readonly existingAlarm: Alarm;

  constructor(existingAlarm: Alarm) {
    super(`The schedule duplicates the alarm with id ${existingAlarm.id}`);
    this.existingAlarm = existingAlarm;
  }
}

/** Throws AlarmLimitError or DuplicateAlarmError. */
export function assertAlarmFits(
  schedule: AlarmSchedule,
  otherAlarms: Alarm[],
): void {
  const duplicate = otherAlarms.find((alarm) => isDuplicate(schedule, alarm));
  if (duplicate !== undefined) {
    throw new DuplicateAlarmError(duplicate);
  }
  if (otherAlarms.length >= MAX_ALARM_COUNT) {
    throw new AlarmLimitError();
  }
}

function isDuplicate(first: AlarmSchedule, second: AlarmSchedule): boolean {
  const areBothOneTime = first.weekdays.length + second.weekdays.length === 0;
  const shareWeekday = first.weekdays.some((day) =>
    second.weekdays.includes(day),
  );
  return (
    first.hour === second.hour &&
    first.minute === second.minute &&
    (areBothOneTime || shareWeekday)
  );
}
