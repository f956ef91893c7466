export interface DayRecord {
  /** The local date of the session's firedAt, formatted YYYY-MM-DD. */
  date: string;
  firstRingSolved: boolean;
  sessionId: string;
}
