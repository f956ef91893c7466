import * as z from "zod/mini";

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

const alarmDraftSchema = z.object({
  hour: z.int().check(z.gte(0), z.lte(23)),
  minute: z.int().check(z.gte(0), z.lte(59)),
  weekdays: z
    .array(z.int().check(z.gte(0), z.lte(6)))
    .check(z.overwrite((weekdays: number[]) => [...new Set(weekdays)].sort())),
  label: z.string().check(z.trim(), z.maxLength(MAX_LABEL_LENGTH)),
  sound: z.enum(RING_SOUNDS),
  topicId: z.string(),
  questionCount: z.literal(QUESTION_COUNT_OPTIONS),
  returnMinutes: z.literal(RETURN_MINUTES_OPTIONS),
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

/** Returns only the draft's fields, normalized. Throws if one is out of range. */
export function parseAlarmDraft(draft: AlarmDraft): AlarmDraft {
  return alarmDraftSchema.parse(draft);
}

/** Throws AlarmLimitError or DuplicateAlarmError. */
export function assertAlarmFits(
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
