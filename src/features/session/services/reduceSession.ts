import { MINUTE_MS, SECOND_MS } from "../../../core/time/durations";
import { toIsoString } from "../../../core/time/localTime";
import {
  type AlarmSession,
  isSessionOpen,
  type SessionLesson,
} from "../../../models/session";

export type SessionEvent =
  | { type: "lessonStarted" }
  | { type: "challengeStarted" }
  | { type: "answeredWrongly" }
  | { type: "answeredCorrectly" }
  /** The user silenced the ring or left the app. */
  | { type: "silenced" }
  /** The process was killed while the session was open. */
  | { type: "interrupted" }
  /** The app is ringing by itself, so the next return moves ahead. */
  | { type: "returnPostponed" }
  | { type: "returnFired"; returnCount: number }
  | { type: "lessonsReplaced"; lessons: SessionLesson[] }
  | { type: "expired" };

/** Returns the same object if the event does not apply to the session's state. */
export function reduceSession(
  session: AlarmSession,
  event: SessionEvent,
  nowMs: number,
): AlarmSession {
  if (!isSessionOpen(session)) {
    return session;
  }
  const nextReturnAt = getNextReturnAt(session.returnMinutes, nowMs);
  const isInChallenge = session.state === "challenge";

  switch (event.type) {
    case "lessonStarted":
      return isSessionInProgress(session)
        ? session
        : {
            ...session,
            state: "lesson",
            // A free alarm rings once, so it stays silent when it is resumed.
            isSilenced: session.isSilenced && session.returnMinutes === null,
            nextReturnAt,
          };
    case "challengeStarted":
      return session.state === "lesson"
        ? { ...session, state: "challenge" }
        : session;
    case "answeredWrongly":
      return isInChallenge
        ? { ...session, wrongAnswerCount: session.wrongAnswerCount + 1 }
        : session;
    case "answeredCorrectly":
      return isInChallenge ? completeQuestion(session, nowMs) : session;
    case "silenced":
      return session.state === "snoozedUnsolved"
        ? session
        : {
            ...session,
            state: "snoozedUnsolved",
            isSilenced: true,
            nextReturnAt,
          };
    case "interrupted":
      return isSessionInProgress(session)
        ? { ...session, state: "snoozedUnsolved", isSilenced: true }
        : session;
    case "returnPostponed":
      return { ...session, nextReturnAt };
    case "returnFired":
      return {
        ...session,
        state: "ringing",
        isSilenced: false,
        returns: session.returns + event.returnCount,
        nextReturnAt,
      };
    case "lessonsReplaced":
      return {
        ...session,
        state: isInChallenge ? "lesson" : session.state,
        lessons: event.lessons,
        itemIds: event.lessons.map(({ item }) => item.id),
        wrongAnswerCount: 0,
      };
    case "expired":
      return { ...session, state: "expired", nextReturnAt: null };
  }
}

/** True while a lesson or a challenge is on the screen. */
export function isSessionInProgress(session: AlarmSession | null): boolean {
  return session?.state === "lesson" || session?.state === "challenge";
}

export function getNextReturnAt(
  returnMinutes: number | null,
  nowMs: number,
): string | null {
  if (returnMinutes === null) {
    return null;
  }
  // iOS triggers have a resolution of one second.
  const wholeSecondMs = nowMs - (nowMs % SECOND_MS);
  return toIsoString(wholeSecondMs + returnMinutes * MINUTE_MS);
}

function completeQuestion(session: AlarmSession, nowMs: number): AlarmSession {
  const nextIndex = session.currentQuestionIndex + 1;
  return nextIndex < session.lessons.length
    ? {
        ...session,
        state: "lesson",
        currentQuestionIndex: nextIndex,
        wrongAnswerCount: 0,
      }
    : {
        ...session,
        state: "solved",
        solvedAt: toIsoString(nowMs),
        nextReturnAt: null,
      };
}
