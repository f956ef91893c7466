import assert from "node:assert/strict";

import type { SimulatedPhone } from "../../dev/fakes/libraries/SimulatedPhone";
import { MINUTE_MS } from "../../src/core/time/durations";
import type { ModelOccurrence, ScheduleModel } from "./ScheduleModel";
import {
  isOnScreen,
  isUnsolved,
  listAnsweredItemIds,
  selectRows,
  selectSessions,
  type StoredSession,
} from "./storedState";

export const ITEM_COUNT = 3;
export const MAX_DEFERRAL_MS = 2 * MINUTE_MS;
const RING_WINDOW_MS = 30 * MINUTE_MS;
/** On iOS a Pro alarm lasts for its 10 minute chain and 11 intervals of 5 minutes. */
const IOS_MAX_RING_WINDOW_MS = 65 * MINUTE_MS;

/** Checks what the app stores and reports, each time that it has reconciled. */
export class StateOracle {
  sessions: StoredSession[] = [];
  private readonly missedAlarmIds = new Set<string>();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly model: ScheduleModel,
  ) {}

  get openSession(): StoredSession | undefined {
    return this.sessions.find(isUnsolved);
  }

  /** An alarm's label is its id. */
  recordMissedAlarm(body: string): void {
    const missed = this.model
      .listDue()
      .find((due) => body.endsWith(due.alarm.id) && !this.isRecent(due));
    assert(missed, `"${body}" is reported missed but has no old occurrence`);
    this.missedAlarmIds.add(missed.alarm.id);
  }

  checkReconciledState(): void {
    const previousSessions = this.sessions;
    this.sessions = selectSessions(this.phone);
    const [newSession, ...otherNewSessions] = this.sessions.filter(
      ({ id }) => !previousSessions.some((previous) => previous.id === id),
    );
    assert.equal(otherNewSessions.length, 0, "Two sessions started together");
    assert(
      this.sessions.filter(isUnsolved).length <= 1,
      "Two sessions are open",
    );

    previousSessions.forEach((previous) => this.checkResumption(previous));
    this.checkOccurrences(newSession);
    if (newSession) {
      this.checkItems(newSession);
    }
  }

  checkStoredProgress(): void {
    const selectValues = (sql: string) =>
      selectRows<object>(this.phone, sql).flatMap(Object.values);
    assert.deepEqual(
      new Set(selectValues("SELECT itemId FROM itemProgress")),
      new Set(this.sessions.flatMap(listAnsweredItemIds)),
    );
    const solvedSessions = this.sessions.filter(
      ({ state }) => state === "solved",
    );
    assert.deepEqual(
      new Set(selectValues("SELECT sessionId FROM dayRecords")),
      new Set(solvedSessions.map(({ id }) => id)),
    );
  }

  private checkResumption(previous: StoredSession): void {
    const session = this.sessions.find(({ id }) => id === previous.id);
    assert(session, "A session is lost");
    assert.deepEqual(session.itemIds, previous.itemIds);
    assert(session.currentQuestionIndex >= previous.currentQuestionIndex);
    assert(isUnsolved(previous) || !isUnsolved(session), "A session reopened");
    const hasProExpired =
      isUnsolved(previous) &&
      session.state === "expired" &&
      session.returnMinutes !== null;
    assert(!hasProExpired || this.openSession, "A Pro session expired by time");
  }

  private checkOccurrences(newSession: StoredSession | undefined): void {
    const due = this.model.listDue();
    const isDeferred =
      due.length > 0 &&
      this.getAgeMs(due[0]) < MAX_DEFERRAL_MS &&
      isOnScreen(this.openSession);
    if (isDeferred && !newSession) {
      return;
    }

    const firedAtMs = newSession ? Date.parse(newSession.firedAt) : -Infinity;
    const source = due.find(
      ({ alarm, instantMs }) =>
        alarm.id === newSession?.alarmId && instantMs === firedAtMs,
    );
    assert(source || !newSession, `${newSession?.firedAt} rang but is not due`);

    const maxWindowMs =
      this.phone.os.name === "ios" ? IOS_MAX_RING_WINDOW_MS : RING_WINDOW_MS;
    const isReported = ({ alarm }: ModelOccurrence) =>
      this.missedAlarmIds.has(alarm.id);
    const rung = due.filter(
      (occurrence) =>
        occurrence.instantMs <= firedAtMs &&
        this.getAgeMs(occurrence) < maxWindowMs &&
        (occurrence === source ||
          this.isRecent(occurrence) ||
          !isReported(occurrence)),
    );
    assert(!source || rung.includes(source), "An old occurrence rang");
    for (const occurrence of due.filter((other) => !rung.includes(other))) {
      assert(
        isReported(occurrence) && !this.isRecent(occurrence),
        `${occurrence.alarm.id} neither rang nor is reported missed`,
      );
    }
    this.model.consumeDue(rung);
    this.missedAlarmIds.clear();
  }

  private checkItems({ itemIds }: StoredSession): void {
    const retiredIds = new Set(this.sessions.flatMap(listAnsweredItemIds));
    const unretiredIds = new Set(itemIds.filter((id) => !retiredIds.has(id)));
    assert.equal(
      unretiredIds.size,
      Math.min(itemIds.length, ITEM_COUNT - retiredIds.size),
      "An item repeats while an unretired one exists",
    );
  }

  private isRecent(occurrence: ModelOccurrence): boolean {
    return this.getAgeMs(occurrence) < RING_WINDOW_MS;
  }

  private getAgeMs({ instantMs }: ModelOccurrence): number {
    return this.phone.clock.nowMs - instantMs;
  }
}
