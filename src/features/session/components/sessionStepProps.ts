import type { AlarmSession, SessionLesson } from "../../../models/session";

export interface SessionStepProps {
  session: AlarmSession;
  /** The lesson at the session's currentQuestionIndex. */
  lesson: SessionLesson;
}
