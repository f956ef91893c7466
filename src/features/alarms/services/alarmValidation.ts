import * as v from "valibot";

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

function defineIntegerRange(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const alarmDraftSchema = v.object({
  hour: defineIntegerRange(0, 23),
  minute: defineIntegerRange(0, 59),
  weekdays: v.pipe(
    v.array(defineIntegerRange(0, 6)),
    v.transform((weekdays) => [...new Set(weekdays)].sort()),
  ),
  label: v.pipe(v.string(), v.trim(), v.maxLength(MAX_LABEL_LENGTH)),
  sound: v.picklist(RING_SOUNDS),
  topicId: v.string(),
  questionCount: v.picklist(QUESTION_COUNT_OPTIONS),
  returnMinutes: v.picklist(RETURN_MINUTES_OPTIONS),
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
  const result = v.safeParse(alarmDraftSchema, draft);
  if (!result.success) {
    throw new RangeError(v.summarize(result.issues));
  }
  return result.output;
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
