import type { RingSound } from "./alarm";
import type { LessonItem, Question, Topic } from "./lesson";

export type SessionState =
  "ringing" | "lesson" | "challenge" | "snoozedUnsolved" | "solved" | "expired";

/** A copy of the content, so that a pack update cannot change an open session. */
export interface SessionLesson {
  topic: Topic;
  item: LessonItem;
  question: Question;
  /** True when the item was already retired because no other was left. */
  isReview: boolean;
}

export interface AlarmSession {
  id: string;
  /** Null when no stored alarm started the session, as for a test alarm. */
  alarmId: string | null;
  firedAt: string;
  state: SessionState;
  returns: number;
  currentQuestionIndex: number;
  itemIds: string[];
  solvedAt: string | null;
  lessons: SessionLesson[];
  label: string;
  sound: RingSound;
  /** Null for a free session, which rings once. */
  returnMinutes: number | null;
  nextReturnAt: string | null;
  /** True from silencing until the ring starts again. */
  isSilenced: boolean;
  /** Wrong answers to the current question. */
  wrongAnswerCount: number;
  /** A test session retires no item and records no day. */
  isTest: boolean;
}

export function isSessionOpen(
  session: AlarmSession | null,
): session is AlarmSession & { solvedAt: null } {
  return (
    session !== null &&
    session.state !== "solved" &&
    session.state !== "expired"
  );
}

export function isSessionAudible(session: AlarmSession | null): boolean {
  return isSessionOpen(session) && !session.isSilenced;
}
