import { alarmListAtom } from "../../../src/atoms/alarms";
import { userTopicsAtom } from "../../../src/atoms/topics";
import type { AppContext } from "../../../src/core/appContext";
import { downloadTopic } from "../../../src/features/topics/services/topicDownloads";
import {
  addTopic,
  removeTopic,
  replaceFirstTopic,
} from "../../../src/features/topics/services/userTopics";
import { getSession, restartApp } from "../../support/phone";
import {
  createTopicPhone,
  FRENCH,
  PYTHON,
  readChosenTopicIds,
  SPANISH,
} from "./topicPhone";

const THREE_TOPICS = { isPro: true, packs: [SPANISH, FRENCH, PYTHON] };

function getAlarmTopicIds({ store }: AppContext) {
  return store.get(alarmListAtom).map(({ topicId }) => topicId);
}

describe("addTopic", () => {
  test("chooses the topic after the ones that were added before", async () => {
    const { phone, context } = await createTopicPhone({ isPro: true });

    await addTopic(context, "french");

    expect(await readChosenTopicIds(phone)).toEqual(["spanish", "french"]);
  });

  test("does not choose a topic whose download failed", async () => {
    const { phone, context } = await createTopicPhone({ isPro: true });
    phone.isOnline = false;

    await addTopic(context, "french");

    expect(await readChosenTopicIds(phone)).toEqual(["spanish"]);
  });

  test("needs no network for a topic that is still stored", async () => {
    const { phone, context } = await createTopicPhone(THREE_TOPICS);
    await removeTopic(context, "french");
    phone.isOnline = false;

    await addTopic(context, "french");

    expect(await readChosenTopicIds(phone)).toContain("french");
  });

  test("chooses a topic once if it is added twice", async () => {
    const { context } = await createTopicPhone({ isPro: true });

    await Promise.all([
      addTopic(context, "french"),
      addTopic(context, "french"),
    ]);

    expect(context.store.get(userTopicsAtom)).toHaveLength(2);
  });
});

describe("removeTopic", () => {
  test("moves only the topic's alarms to the first-added topic", async () => {
    const { phone, context } = await createTopicPhone({
      ...THREE_TOPICS,
      alarms: [{ topicId: "python" }, { topicId: "french", hour: 8 }],
    });

    await removeTopic(context, "python");

    expect(getAlarmTopicIds(await restartApp(phone)).sort()).toEqual([
      "french",
      "spanish",
    ]);
  });

  test("keeps the last topic, even under concurrent removals", async () => {
    const { phone, context } = await createTopicPhone({
      isPro: true,
      packs: [SPANISH, FRENCH],
    });

    await Promise.allSettled([
      removeTopic(context, "spanish"),
      removeTopic(context, "french"),
    ]);

    expect(await readChosenTopicIds(phone)).toEqual(["french"]);
  });

  test("changes nothing if the write fails", async () => {
    const { phone, context } = await createTopicPhone({
      ...THREE_TOPICS,
      alarms: [{ topicId: "python" }],
    });
    phone.sqlDriver.failure = "writes";

    await expect(removeTopic(context, "python")).rejects.toThrow();

    expect(context.store.get(userTopicsAtom)).toHaveLength(3);
    expect(getAlarmTopicIds(context)).toEqual(["python"]);
  });
});

describe("replaceFirstTopic", () => {
  test("keeps the stored topics when it runs before the database has loaded", async () => {
    const { phone } = await createTopicPhone(THREE_TOPICS);
    phone.sqlDriver.failure = "all";
    const context = await restartApp(phone);
    phone.sqlDriver.failure = "none";

    await replaceFirstTopic(context, "french");

    expect(await readChosenTopicIds(phone)).toEqual(["french", "python"]);
  });

  test("applies to an alarm that becomes due during the write", async () => {
    const { phone, context } = await createTopicPhone({ alarms: [{}] });
    await downloadTopic(context, "french");
    const { sqlDriver } = phone;
    const executeBatch = sqlDriver.executeBatch.bind(sqlDriver);
    jest.spyOn(sqlDriver, "executeBatch").mockImplementationOnce((batch) => {
      phone.clock.nowMs = Date.parse("2027-01-11T07:00:00Z");
      return executeBatch(batch);
    });

    await replaceFirstTopic(context, "french");

    expect(getSession(phone)?.itemIds).toEqual(["french.easy-1"]);
  });

  test("moves the alarms to the new topic", async () => {
    const { context } = await createTopicPhone({ alarms: [{}] });

    await replaceFirstTopic(context, "french");

    expect(getAlarmTopicIds(context)).toEqual(["french"]);
  });

  test("keeps the topics that are read-only after a lapse", async () => {
    const { phone, context } = await createTopicPhone({
      packs: [SPANISH, FRENCH],
    });

    await replaceFirstTopic(context, "python");

    expect(await readChosenTopicIds(phone)).toEqual(["python", "french"]);
  });
});
