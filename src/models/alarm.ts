/** Each id is also the name of a sound resource in both native projects. */
export const RING_SOUNDS = [
  "first_light",
  "marimba",
  "harbour_bells",
  "morning_birds",
  "bright_pulse",
] as const;
export type RingSound = (typeof RING_SOUNDS)[number];
export const DEFAULT_RING_SOUND: RingSound = "first_light";

export const MAX_ALARM_COUNT = 50;
export const MAX_LABEL_LENGTH = 40;
export const QUESTION_COUNT_OPTIONS = [1, 2, 3, 4, 5] as const;
export const RETURN_MINUTES_OPTIONS = [1, 2, 3, 5] as const;

/** A wall-clock time with no time zone, formatted YYYY-MM-DDTHH:mm. */
export type LocalDateTime = string;

export interface Alarm {
  id: string;
  hour: number;
  minute: number;
  /** 0 is Sunday. Empty for a one-time alarm. */
  weekdays: number[];
  label: string;
  sound: RingSound;
  topicId: string;
  questionCount: number;
  returnMinutes: number;
  enabled: boolean;
  createdAt: string;
  /** The first unconsumed occurrence. It has no zone, so it follows the phone's. */
  nextOccurrenceAt: LocalDateTime | null;
  skippedOccurrenceAt: LocalDateTime | null;
  /** Keeps an occurrence from ringing again after the clock moves back. */
  lastFiredAt: string | null;
}

export type AlarmSchedule = Pick<Alarm, "hour" | "minute" | "weekdays">;

/** The fields that the user edits. */
export type AlarmDraft = AlarmSchedule &
  Pick<
    Alarm,
    "label" | "sound" | "topicId" | "questionCount" | "returnMinutes"
  >;
