import { FakeBilling } from "../../dev/fakes/FakeBilling";
import type { Profile } from "../../dev/fakes/libraries/SimulatedPhone";
import { buildAlarmDraft } from "../../dev/seedUser";
import { startApp } from "../../src/app/startApp";
import { alarmListAtom, sessionAtom } from "../../src/atoms/alarms";
import { type AppContext, createAppContext } from "../../src/core/appContext";
import { buildTopicImportStatements } from "../../src/core/database/packTables";
import { buildReplaceStatement } from "../../src/core/database/statements";
import { saveAlarm } from "../../src/features/alarms/services/alarmActions";
import {
  closeSolvedSession,
  recordAnswer,
  startChallenge,
  startLesson,
} from "../../src/features/session/services/sessionActions";
import type { AlarmDraft } from "../../src/models/alarm";
import { buildPack } from "../support/builders";
import { type ClockOptions, createSimulatedPhone } from "./simulatedPhone";

interface AppOptions extends ClockOptions {
  isPro?: boolean;
  /** The default is a one-time alarm at 07:00. The ids are "alarm-<index>". */
  alarms?: Partial<AlarmDraft>[];
}

/** Returns a locked phone on which the alarms are set and the app is not running. */
export async function installApp(
  profile: Profile,
  { isPro = false, alarms = [{}], ...clockOptions }: AppOptions = {},
) {
  const billing = new FakeBilling({ getNowMs: () => Date.now() });
  let context: AppContext;
  const phone = await createSimulatedPhone(
    profile,
    (dependencies) => {
      context = createAppContext({ ...dependencies, billing });
      void startApp(context);
    },
    clockOptions,
  );

  const app = {
    getContext(): AppContext {
      if (phone.process === null) {
        throw new Error("The app's process is not running");
      }
      return context;
    },
    getAlarms: () => app.getContext().store.get(alarmListAtom),
    getSession: () => app.getContext().store.get(sessionAtom),
    run: (action: (context: AppContext) => Promise<unknown>) =>
      phone.perform(() => action(app.getContext())),
    async openChallenge() {
      await phone.openApp();
      await app.run(startLesson);
      await app.run(startChallenge);
    },
    async answerQuestion(isCorrect: boolean) {
      await app.openChallenge();
      await app.run(() => recordAnswer(context, isCorrect));
    },
    async quitAndLock() {
      phone.killProcess();
      await phone.lockScreen();
    },
    /** Solves a session of one question and puts the phone away. */
    async solveAndLock() {
      await app.answerQuestion(true);
      await app.run(closeSolvedSession);
      await app.quitAndLock();
    },
  };

  if (isPro) {
    billing.subscribe();
  }
  await phone.openApp();
  const { topic, items } = buildPack();
  await app.getContext().sqlDriver.executeBatch([
    ...buildTopicImportStatements(topic, "en", items),
    buildReplaceStatement("userTopics", {
      topicId: topic.id,
      addedAt: "2027-01-01T00:00:00.000Z",
    }),
  ]);
  for (const [index, fields] of alarms.entries()) {
    await saveAlarm(
      app.getContext(),
      buildAlarmDraft(fields),
      `alarm-${index}`,
    );
  }
  await app.quitAndLock();
  return { phone, app };
}
