import { nanoid } from "nanoid/non-secure";

import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { toIsoString } from "../../../core/time/localTime";
import { DEFAULT_RING_SOUND } from "../../../models/alarm";
import type { AlarmSession, SessionLesson } from "../../../models/session";
import type { Occurrence } from "../../alarms/services/alarmOccurrences";
import { type EngineEnvironment, getOccurrenceSchedule } from "./engineState";
import { commitStatements, fallbackSessionAtom } from "./engineStorage";
import { getNextReturnAt } from "./reduceSession";
import { countUnseenReturns } from "./ringSchedule";
import { selectLessons, selectStarterLessons } from "./selectLessons";

export async function createAlarmSession(
  context: AppContext,
  occurrence: Occurrence,
  previousSession: AlarmSession | null,
  environment: EngineEnvironment,
): Promise<AlarmSession> {
  const { alarm, instantMs } = occurrence;
  const { limits, nowMs } = environment;
  const schedule = getOccurrenceSchedule(occurrence, environment);
  const questionCount = Math.min(alarm.questionCount, limits.maxQuestionCount);
  // Only one ring has returns scheduled. If it was a Pro session, this occurrence had none.
  const hadReturns = !previousSession?.returnMinutes;
  // The answer that ends a deferral must retire its item before the next is selected.
  await runReported(context, "commit state", () => commitStatements(context));
  const lessons = await selectLessons(context, alarm.topicId, questionCount);
  return {
    ...buildFreeSession(instantMs, lessons),
    alarmId: alarm.id,
    label: alarm.label,
    sound: alarm.sound,
    returns: hadReturns ? countUnseenReturns(schedule, nowMs) : 0,
    returnMinutes: schedule.returnMinutes,
    nextReturnAt: getNextReturnAt(schedule.returnMinutes, nowMs),
  };
}

export async function createTestSession(
  context: AppContext,
  firedAtMs: number,
): Promise<AlarmSession> {
  return {
    ...buildFreeSession(firedAtMs, await selectLessons(context, null, 1)),
    label: context.i18n.t("session.testAlarm"),
    isTest: true,
  };
}

/** For a trigger that rings while the stored alarms cannot be read. */
export async function createFallbackSession(
  context: AppContext,
  firedAtMs: number,
): Promise<AlarmSession> {
  const lessons = await selectStarterLessons(context, 1);
  const session = buildFreeSession(firedAtMs, lessons);
  context.store.set(fallbackSessionAtom, session);
  return session;
}

function buildFreeSession(
  firedAtMs: number,
  lessons: SessionLesson[],
): AlarmSession {
  return {
    id: nanoid(),
    alarmId: null,
    firedAt: toIsoString(firedAtMs),
    state: "ringing",
    returns: 0,
    currentQuestionIndex: 0,
    itemIds: lessons.map(({ item }) => item.id),
    solvedAt: null,
    lessons,
    label: "",
    sound: DEFAULT_RING_SOUND,
    returnMinutes: null,
    nextReturnAt: null,
    isSilenced: false,
    wrongAnswerCount: 0,
    isTest: false,
  };
}
