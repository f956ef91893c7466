import { waitFor } from "@testing-library/react-native";

import { updateUserSettings } from "../../../src/features/settings/services/userSettings";
import {
  downloadTopic,
  isTopicStored,
} from "../../../src/features/topics/services/topicDownloads";
import { syncTopics } from "../../../src/features/topics/services/topicService";
import { replaceFirstTopic } from "../../../src/features/topics/services/userTopics";
import { buildPack, EVERY_DAY } from "../../support/builders";
import {
  advanceTo,
  getContext,
  getSession,
  restartApp,
  solveSession,
} from "../../support/phone";
import {
  createTopicPhone,
  FRENCH,
  readStoredItems,
  SPANISH,
} from "./topicPhone";

const NEWER_PACK = buildPack({ packVersion: 2, itemCountPerLevel: 20 });
const SEVEN_ITEM_PACK = buildPack({ itemCountPerLevel: 7 });
const EIGHT_ITEM_PACK = buildPack({ itemCountPerLevel: 8 });

describe("prefetching", () => {
  test("fetches a newer pack at launch when 7 items are left", async () => {
    const { phone } = await createTopicPhone({
      packs: [SEVEN_ITEM_PACK],
      serverPacks: [NEWER_PACK],
    });

    expect(await readStoredItems(phone, "spanish")).toEqual(NEWER_PACK.items);
  });

  test("sends no request when 8 items are left", async () => {
    const { server } = await createTopicPhone({
      packs: [EIGHT_ITEM_PACK],
      serverPacks: [NEWER_PACK],
    });

    expect(server.requestedUrls).toEqual([]);
  });

  test("does not download the version that is already stored", async () => {
    const { server } = await createTopicPhone({
      packs: [SEVEN_ITEM_PACK],
      serverPacks: [SEVEN_ITEM_PACK],
    });

    expect(server.requestedUrls).toEqual(["/topics?explainLang=en"]);
  });

  test("fetches a newer pack on foreground", async () => {
    const { server, phone } = await createTopicPhone({
      packs: [SEVEN_ITEM_PACK],
    });
    await phone.leaveApp();
    server.packs = [NEWER_PACK];

    await phone.openApp();

    expect(await readStoredItems(phone, "spanish")).toEqual(NEWER_PACK.items);
  });

  test("fetches a newer pack after the solve that leaves 7 items", async () => {
    const { phone } = await createTopicPhone({
      packs: [EIGHT_ITEM_PACK],
      serverPacks: [NEWER_PACK],
      alarms: [{}],
    });
    await advanceTo(phone, "2027-01-11T07:00:00Z");

    await solveSession(phone);
    await phone.clock.advanceBy(0);

    expect(await readStoredItems(phone, "spanish")).toEqual(NEWER_PACK.items);
  });

  test("sends no request when an alarm launches the app", async () => {
    const { server, phone } = await createTopicPhone({
      packs: [SEVEN_ITEM_PACK],
      alarms: [{}],
    });
    phone.forceQuit();
    server.requestedUrls.length = 0;

    await advanceTo(phone, "2027-01-11T07:00:00Z");

    expect(getSession(phone)?.state).toBe("ringing");
    expect(server.requestedUrls).toEqual([]);
  });
});

test("fetches the missing pack of a chosen topic at launch", async () => {
  const { phone, context } = await createTopicPhone();
  await replaceFirstTopic(context, "french");

  await restartApp(phone);

  expect(await readStoredItems(phone, "french")).toEqual(FRENCH.items);
});

test("starts no further download once an alarm rings", async () => {
  const { server, phone, context } = await createTopicPhone({ alarms: [{}] });
  await replaceFirstTopic(context, "french");
  await advanceTo(phone, "2027-01-11T06:59:59Z");
  server.setFault({ type: "delay", delayMs: 500 }, /^\/topics/);
  const sync = syncTopics(context);

  await advanceTo(phone, "2027-01-11T07:00:00Z");
  await sync;

  expect(server.requestedUrls).toEqual(["/topics?explainLang=en"]);
});

test("keeps a topic that is downloaded while the catalog cache loads", async () => {
  const { phone } = await createTopicPhone();
  phone.forceQuit();
  const { values } = phone.keyValueStore;
  jest.spyOn(phone.keyValueStore, "getItem").mockImplementation(async (key) => {
    if (key === "topicCatalogs") {
      await downloadTopic(getContext(phone), "french");
    }
    return values.get(key) ?? null;
  });

  const context = await phone.openApp();

  expect(isTopicStored(context, "french")).toBe(true);
});

describe("after a change of the lesson language", () => {
  const TRANSLATION = buildPack({ explainLang: "fr" });
  const serverPacks = [SPANISH, TRANSLATION];

  test("replaces the chosen packs", async () => {
    const { phone, context } = await createTopicPhone({ serverPacks });

    await updateUserSettings(context, { explainLang: "fr" });

    await waitFor(async () =>
      expect(await readStoredItems(phone, "spanish")).toEqual(
        TRANSLATION.items,
      ),
    );
  });

  test("teaches the previous pack until it is replaced", async () => {
    const { phone, context } = await createTopicPhone({
      serverPacks,
      alarms: [{ weekdays: EVERY_DAY }],
    });
    phone.isOnline = false;
    await updateUserSettings(context, { explainLang: "fr" });

    await advanceTo(phone, "2027-01-11T07:00:00Z");

    expect(getSession(phone)?.lessons[0]?.item).toEqual(SPANISH.items[0]);
  });

  test("replaces the packs when the connection comes back", async () => {
    const { phone, context } = await createTopicPhone({ serverPacks });
    phone.isOnline = false;
    await updateUserSettings(context, { explainLang: "fr" });
    await syncTopics(context);
    phone.isOnline = true;

    await phone.device.emit("networkReconnected");

    expect(await readStoredItems(phone, "spanish")).toEqual(TRANSLATION.items);
  });

  test("replaces the packs at the next launch if it was offline", async () => {
    const { phone, context } = await createTopicPhone({ serverPacks });
    phone.isOnline = false;
    await updateUserSettings(context, { explainLang: "fr" });
    await syncTopics(context);
    phone.isOnline = true;

    await restartApp(phone);

    expect(await readStoredItems(phone, "spanish")).toEqual(TRANSLATION.items);
  });
});
