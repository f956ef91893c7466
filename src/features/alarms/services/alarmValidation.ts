import * as d from "decoders";

import {
  type Alarm,
  type AlarmDraft,
  type AlarmSchedule,
  MAX_ALARM_COUNT,
  MAX_LABEL_LENGTH,
  QUESTION_COUNT_OPTIONS,
  RETURN_MINUTES_OPTIONS,
  RING_SOUNDS,
} from "../../../models/alarm";

const alarmDraftSchema = d.object({
  hour: d.between(0, 23, d.integer),
  minute: d.between(0, 59, d.integer),
  weekdays: d
    .array(d.between(0, 6, d.integer))
    .transform((weekdays) => [...new Set(weekdays)].sort()),
  label: d.sized(
    d.string.transform((label) => label.trim()),
    { max: MAX_LABEL_LENGTH },
  ),
  sound: d.oneOf(RING_SOUNDS),
  topicId: d.string,
  questionCount: d.oneOf(QUESTION_COUNT_OPTIONS),
  returnMinutes: d.oneOf(RETURN_MINUTES_OPTIONS),
});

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

/** Returns only the draft's fields, normalized. Throws an error that names each invalid field. */
export function parseAlarmDraft(draft: AlarmDraft): AlarmDraft {
  return alarmDraftSchema.verify(draft, d.formatShort);
}

/** Throws AlarmLimitError or DuplicateAlarmError. */
export function assertCanAddAlarm(
  schedule: AlarmSchedule,
  otherAlarms: Alarm[],
): void {
  const duplicates = otherAlarms.filter((alarm) =>
    isDuplicate(schedule, alarm),
  );
  const duplicate = duplicates.find(({ enabled }) => enabled) ?? duplicates[0];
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
