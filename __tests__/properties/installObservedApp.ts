import { FakeBilling } from "../../dev/fakes/FakeBilling";
import { FakeSqlDriver } from "../../dev/fakes/FakeSqlDriver";
import type { Profile } from "../../dev/fakes/libraries/SimulatedPhone";
import { type AppContext, createAppContext } from "../../src/core/appContext";
import { migrateDatabase } from "../../src/core/database/migrations";
import { buildTopicImportStatements } from "../../src/core/database/packTables";
import { buildReplaceStatement } from "../../src/core/database/statements";
import type { AppDependencies } from "../../src/core/platform/dependencies";
import { startAlarmEngine } from "../../src/features/session/services/alarmEngine";
import { createSimulatedPhone } from "../phone/simulatedPhone";
import { buildPack } from "../support/builders";
import type { History } from "./histories";
import { ScheduleModel } from "./ScheduleModel";
import { SoundOracle } from "./SoundOracle";
import { ITEM_COUNT, StateOracle } from "./StateOracle";
import { getOffsetMinutes } from "./zoneTable";

export type ObservedApp = Awaited<ReturnType<typeof installObservedApp>>;

/** Runs the engine on the real adapters, and reports to the oracles what it does. */
export async function installObservedApp(
  profile: Profile,
  { start, isPro }: History,
) {
  const phone = await createSimulatedPhone(profile, launchEngine, start);
  const { clock } = phone;
  // The table is much faster than Intl, and zoneTable.test.ts compares the two.
  clock.getUtcOffsetMinutes = (instantMs) =>
    getOffsetMinutes(clock.timeZone, instantMs);
  const model = new ScheduleModel(clock);
  const state = new StateOracle(phone, model);
  const app = {
    phone,
    model,
    state,
    sound: new SoundOracle(profile, phone, model, state),
    billing: new FakeBilling({ getNowMs: () => clock.nowMs }),
    isPro,
    context: null as unknown as AppContext,
    /** The process is killed after this many more writes. */
    remainingWriteCount: Infinity,
    /** What the engine reports, and what an oracle throws inside the engine. */
    errors: [] as unknown[],
  };

  function launchEngine(dependencies: AppDependencies) {
    const { notifier, triggerScheduler } = dependencies;
    const { process } = phone;
    const runOracle = (check: () => void) => {
      try {
        check();
      } catch (error) {
        app.errors.push(error);
      }
    };
    app.context = createAppContext({
      ...dependencies,
      billing: app.billing,
      clock: {
        ...dependencies.clock,
        getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
      },
      crashReporter: {
        reportError(error, operation) {
          // The OS may refuse a background player, and a notification rings instead.
          const isRingRefused = ["play ring", "show ring"].includes(operation);
          if (process?.isAlive && !isRingRefused) {
            app.errors.push(error);
          }
        },
      },
      notifier: {
        ...notifier,
        showMissedAlarm(text) {
          if (process?.isAlive) {
            runOracle(() => state.recordMissedAlarm(text.body));
          }
          return notifier.showMissedAlarm(text);
        },
      },
      triggerScheduler: {
        ...triggerScheduler,
        // Every reconciliation calls it once, after its commit.
        getPendingTriggerIds() {
          runOracle(() => state.checkReconciledState());
          if (process?.isAlive) {
            app.sound.recordRun();
          }
          return triggerScheduler.getPendingTriggerIds();
        },
      },
    });
    void startAlarmEngine(app.context);
  }

  phone.onNativeCall = (methodName) => {
    const isWrite = !/^(get|has|add|removeListeners|set(?!Item))|Timer$/.test(
      methodName,
    );
    if (isWrite && --app.remainingWriteCount === 0) {
      phone.killProcess();
      app.sound.recordKillAtWrite();
    }
  };
  if (isPro) {
    app.billing.subscribe();
  }
  await storeTopic(new FakeSqlDriver(phone.sqlite.database));
  return app;
}

async function storeTopic(sqlDriver: FakeSqlDriver): Promise<void> {
  const { topic, items } = buildPack({ itemCountPerLevel: ITEM_COUNT });
  await migrateDatabase(sqlDriver);
  await sqlDriver.executeBatch([
    ...buildTopicImportStatements(topic, "en", items),
    buildReplaceStatement("userTopics", {
      topicId: topic.id,
      addedAt: "2027-01-01T00:00:00.000Z",
    }),
  ]);
}
