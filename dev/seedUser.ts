import type { AppContext } from "../src/core/appContext";
import { buildTopicImportStatements } from "../src/core/database/packTables";
import {
  buildDayRecordStatement,
  buildRetirementStatements,
} from "../src/core/database/progressTables";
import { buildSessionStatement } from "../src/core/database/sessionTable";
import { buildReplaceStatement } from "../src/core/database/statements";
import type { SqlStatement } from "../src/core/platform/dependencies";
import { toIsoString } from "../src/core/time/localTime";
import {
  saveAlarm,
  saveAlarmEnabled,
} from "../src/features/alarms/services/alarmActions";
import { updateUserSettings } from "../src/features/settings/services/userSettings";
import { type AlarmDraft, DEFAULT_RING_SOUND } from "../src/models/alarm";
import type { LessonItem, Pack } from "../src/models/lesson";
import type { UserSettings } from "../src/models/settings";
import type { FakePhone } from "./fakes/FakePhone";

export interface SolvedDay {
  /** YYYY-MM-DD. */
  date: string;
  firstRingSolved?: boolean;
}

export interface UserSeed {
  isPro?: boolean;
  settings?: Partial<UserSettings>;
  /** The chosen and downloaded topics, each with its items of every level. */
  packs: Pack[];
  /** The default is a one-time alarm at 07:00 on the first topic. */
  alarms?: Partial<AlarmDraft & { enabled: boolean }>[];
  /** Each day retires one item, taking the packs in turn. */
  solvedDays?: SolvedDay[];
}

/** Stores a user who has finished onboarding, and opens the app for that user. */
export async function seedUser(
  phone: FakePhone,
  { isPro, settings, packs, alarms = [], solvedDays = [] }: UserSeed,
): Promise<AppContext> {
  if (isPro) {
    phone.billing.subscribe();
  }
  const context = await phone.openApp();
  await updateUserSettings(context, {
    hasCompletedOnboarding: true,
    ...settings,
  });

  const addedAt = toIsoString(phone.clock.getNowMs());
  await phone.sqlDriver.executeBatch([
    ...packs.flatMap(({ topic, items }) => [
      ...buildTopicImportStatements(
        topic,
        settings?.explainLang ?? "en",
        items,
      ),
      buildReplaceStatement("userTopics", { topicId: topic.id, addedAt }),
    ]),
    ...solvedDays.flatMap((day, index) => {
      const items = packs[index % packs.length]?.items ?? [];
      const item = items[Math.floor(index / packs.length) % items.length];
      return item ? buildSolvedDayStatements(day, `seed-${index}`, item) : [];
    }),
  ]);

  for (const [index, { enabled = true, ...fields }] of alarms.entries()) {
    const alarmId = `alarm-${index}`;
    const topicId = packs[0]?.topic.id ?? "";
    await saveAlarm(context, buildAlarmDraft({ topicId, ...fields }), alarmId);
    await saveAlarmEnabled(context, alarmId, enabled);
  }

  phone.forceQuit();
  return phone.openApp();
}

export function buildAlarmDraft(fields: Partial<AlarmDraft> = {}): AlarmDraft {
  return {
    hour: 7,
    minute: 0,
    weekdays: [],
    label: "",
    sound: DEFAULT_RING_SOUND,
    topicId: "spanish",
    questionCount: 1,
    returnMinutes: 1,
    ...fields,
  };
}

function buildSolvedDayStatements(
  { date, firstRingSolved = true }: SolvedDay,
  sessionId: string,
  item: LessonItem,
): SqlStatement[] {
  const solvedAt = `${date}T07:00:00.000Z`;
  return [
    buildSessionStatement({
      id: sessionId,
      alarmId: null,
      firedAt: solvedAt,
      state: "solved",
      returns: firstRingSolved ? 0 : 1,
      currentQuestionIndex: 0,
      itemIds: [item.id],
      solvedAt,
      lessons: [],
      label: "",
      sound: DEFAULT_RING_SOUND,
      returnMinutes: null,
      nextReturnAt: null,
      isSilenced: false,
      wrongAnswerCount: 0,
      isTest: false,
    }),
    buildDayRecordStatement({ date, firstRingSolved, sessionId }),
    ...buildRetirementStatements(item, solvedAt, 1),
  ];
}
