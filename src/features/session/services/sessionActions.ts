import { sessionAtom, testAlarmTimeAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import {
  buildDayRecordStatement,
  buildRetirementStatements,
} from "../../../core/database/progressTables";
import { buildSessionStatement } from "../../../core/database/sessionTable";
import type { SqlStatement } from "../../../core/platform/dependencies";
import { SECOND_MS } from "../../../core/time/durations";
import { toIsoString, toLocalDate } from "../../../core/time/localTime";
import type { AlarmSession, SessionLesson } from "../../../models/session";
import { isAnswerCorrect } from "./answerChecker";
import { queueStatements, writeTestAlarmTime } from "./engineStorage";
import { reconcileAlarms } from "./reconcileAlarms";
import { reduceSession, type SessionEvent } from "./reduceSession";
import { registerTouch } from "./ringer";
import { selectStarterLessons } from "./selectLessons";

export const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

export async function startLesson(context: AppContext): Promise<void> {
  await dispatchSessionEvent(context, { type: "lessonStarted" });
  registerTouch(context);
}

export function startChallenge(context: AppContext): Promise<void> {
  return dispatchSessionEvent(context, { type: "challengeStarted" });
}

export function checkAnswer(
  { topic, item, question }: SessionLesson,
  response: string | string[],
): boolean {
  return isAnswerCorrect(question, response, {
    difficulty: item.difficulty,
    language: question.kind === "choice" ? item.explainLang : topic.subjectLang,
  });
}

export function recordAnswer(
  context: AppContext,
  isCorrect: boolean,
): Promise<void> {
  return dispatchSessionEvent(context, {
    type: isCorrect ? "answeredCorrectly" : "answeredWrongly",
  });
}

/** Replaces the unanswered lessons with starter lessons, after one failed to render. */
export async function replaceRemainingLessons(
  context: AppContext,
): Promise<void> {
  const session = context.store.get(sessionAtom);
  if (session === null) {
    return;
  }
  const answeredLessons = session.lessons.slice(
    0,
    session.currentQuestionIndex,
  );
  const remainingCount = session.lessons.length - answeredLessons.length;
  const starterLessons = await selectStarterLessons(context, remainingCount);
  await dispatchSessionEvent(context, {
    type: "lessonsReplaced",
    lessons: [...answeredLessons, ...starterLessons],
  });
}

export function closeSolvedSession(context: AppContext): Promise<void> {
  return reconcileAlarms(context, () =>
    context.store.set(sessionAtom, (session) =>
      session?.state === "solved" ? null : session,
    ),
  );
}

/** Schedules a real trigger. Rejects if the test alarm cannot be stored. */
export function scheduleTestAlarm(context: AppContext): Promise<void> {
  return reconcileAlarms(context, async () => {
    const nowSeconds = Math.ceil(context.clock.getNowMs() / SECOND_MS);
    const testAlarmMs = nowSeconds * SECOND_MS + TEST_ALARM_DELAY_MS;
    await writeTestAlarmTime(context, testAlarmMs);
    context.store.set(testAlarmTimeAtom, testAlarmMs);
  });
}

export function dispatchSessionEvent(
  context: AppContext,
  event: SessionEvent,
): Promise<void> {
  return reconcileAlarms(context, () => applySessionEvent(context, event));
}

/** Must run as the change of a reconcileAlarms call. */
export function applySessionEvent(
  context: AppContext,
  event: SessionEvent,
): void {
  const { clock, store } = context;
  const previous = store.get(sessionAtom);
  const session = previous && reduceSession(previous, event, clock.getNowMs());
  if (previous === null || session === null || session === previous) {
    return;
  }
  store.set(sessionAtom, session);
  queueStatements(context, [buildSessionStatement(session)]);
  if (event.type === "answeredCorrectly" && !session.isTest) {
    queueStatements(
      context,
      buildProgressStatements(context, previous, session),
    );
  }
}

function buildProgressStatements(
  { clock }: AppContext,
  previous: AlarmSession,
  session: AlarmSession,
): SqlStatement[] {
  const lesson = previous.lessons[previous.currentQuestionIndex];
  const statements = lesson
    ? buildRetirementStatements(
        lesson.item,
        toIsoString(clock.getNowMs()),
        previous.wrongAnswerCount + 1,
      )
    : [];
  if (session.state === "solved") {
    statements.push(
      buildDayRecordStatement({
        date: toLocalDate(
          Date.parse(session.firedAt),
          clock.getUtcOffsetMinutes,
        ),
        firstRingSolved: session.returns === 0,
        sessionId: session.id,
      }),
    );
  }
  return statements;
}
