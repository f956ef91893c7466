export interface DayRecord {
  /** The local date of the session's firedAt, formatted YYYY-MM-DD. */
  date: string;
  firstRingSolved: boolean;
  sessionId: string;
}

/** The latest streak and the longest one. Lengths are in days. */
export interface StreakSummary {
  /** The last date of the latest streak. Null if no date counts. */
  lastDate: string | null;
  lastLength: number;
  bestLength: number;
}

export interface TopicProgress {
  topicId: string;
  learnedCount: number;
}

export interface LearnedItem {
  itemId: string;
  topicId: string;
  term: string;
  meaning: string;
  retiredAt: string;
}

export interface SolvedSession {
  id: string;
  firedAt: string;
  returns: number;
  items: LearnedItem[];
}
