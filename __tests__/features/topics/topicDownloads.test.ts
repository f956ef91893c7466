import { waitFor } from "@testing-library/react-native";

import type { FixtureFault } from "../../../dev/FixtureServer";
import { topicDownloadsAtom } from "../../../src/atoms/topics";
import type { AppContext } from "../../../src/core/appContext";
import { selectUnretiredCounts } from "../../../src/core/database/packTables";
import { updateUserSettings } from "../../../src/features/settings/services/userSettings";
import { downloadTopic } from "../../../src/features/topics/services/topicDownloads";
import type { LessonItem } from "../../../src/models/lesson";
import { buildPack } from "../../support/builders";
import {
  createTopicPhone,
  FRENCH,
  readStoredItems,
  SPANISH,
} from "./topicPhone";

const LAST_LEVEL_URL = /difficulty=hard/;

function getDownload({ store }: AppContext, topicId: string) {
  return store.get(topicDownloadsAtom).get(topicId);
}

describe("a successful download", () => {
  test("stores the items of all three levels", async () => {
    const { phone, context } = await createTopicPhone();

    expect(await downloadTopic(context, "french")).toBe(true);

    expect(await readStoredItems(phone, "french")).toEqual(FRENCH.items);
  });

  test("deletes its temporary files", async () => {
    const { phone, context } = await createTopicPhone();

    await downloadTopic(context, "french");

    expect(phone.fileStore.files.size).toBe(0);
  });

  test("requests every level at the same version", async () => {
    const { server, context } = await createTopicPhone({
      serverPacks: [buildPack({ packVersion: 3 })],
    });

    await downloadTopic(context, "spanish");

    expect(server.requestedUrls).toEqual([
      "/packs/spanish/versions",
      "/packs?topicId=spanish&explainLang=en&difficulty=easy&version=3",
      "/packs?topicId=spanish&explainLang=en&difficulty=normal&version=3",
      "/packs?topicId=spanish&explainLang=en&difficulty=hard&version=3",
    ]);
  });

  test("is shared by concurrent requests for one topic", async () => {
    const { server, context } = await createTopicPhone();

    const results = await Promise.all([
      downloadTopic(context, "french"),
      downloadTopic(context, "french"),
    ]);

    expect(results).toEqual([true, true]);
    expect(server.requestedUrls).toHaveLength(4);
  });

  test("keeps retired items retired in the new version", async () => {
    const { phone, context } = await createTopicPhone({
      serverPacks: [buildPack({ packVersion: 2, itemCountPerLevel: 20 })],
      solvedDays: [{ date: "2027-01-10" }],
    });

    await downloadTopic(context, "spanish");

    const counts = await selectUnretiredCounts(phone.sqlDriver, "easy");
    expect(counts.get("spanish")).toBe(19);
  });

  test("ends in the new lesson language if that changes meanwhile", async () => {
    const translation = buildPack({ id: "french", explainLang: "es" });
    const { phone, context } = await createTopicPhone({
      serverPacks: [FRENCH, translation],
    });

    const download = downloadTopic(context, "french");
    await updateUserSettings(context, { explainLang: "es" });
    await download;

    expect(await readStoredItems(phone, "french")).toEqual(translation.items);
  });

  test("imports 10,000 items with one statement each", async () => {
    const pack = buildPack({ itemCountPerLevel: 3334 });
    const { phone, context } = await createTopicPhone({ serverPacks: [pack] });
    phone.sqlDriver.statementCount = 0;

    await downloadTopic(context, "spanish");

    expect(phone.sqlDriver.statementCount).toBe(pack.items.length + 2);
  });
});

describe("a failed download", () => {
  const NEWER_PACK = buildPack({ packVersion: 2, itemCountPerLevel: 12 });

  test.each<[string, FixtureFault, string]>([
    ["status 404", { type: "status", status: 404 }, "server"],
    ["status 500", { type: "status", status: 500 }, "server"],
    ["a dropped connection", { type: "disconnect" }, "server"],
    ["a truncated body", { type: "truncate" }, "invalid"],
  ])("keeps nothing after %s on the last level", async (_, fault, failure) => {
    const { server, phone, context } = await createTopicPhone({
      serverPacks: [NEWER_PACK],
    });
    server.setFault(fault, LAST_LEVEL_URL);

    expect(await downloadTopic(context, "spanish")).toBe(false);

    expect(getDownload(context, "spanish")).toMatchObject({ failure });
    expect(await readStoredItems(phone, "spanish")).toEqual(SPANISH.items);
    expect(phone.fileStore.files.size).toBe(0);
  });

  test.each<[string, object]>([
    ["has no question", { questions: [] }],
    ["has no term", { term: undefined }],
  ])("rejects a pack in which an item %s", async (_, fields) => {
    const items = FRENCH.items.map((item): LessonItem => ({
      ...item,
      ...fields,
    }));
    const { phone, context } = await createTopicPhone({
      serverPacks: [{ ...FRENCH, items }],
    });

    await downloadTopic(context, "french");

    expect(getDownload(context, "french")).toMatchObject({
      failure: "invalid",
    });
    expect(phone.fileStore.files.size).toBe(0);
  });

  test("rejects a valid pack whose SHA-256 is not the published one", async () => {
    const { phone, context } = await createTopicPhone();
    const { fileStore } = phone;
    const downloadFile = fileStore.downloadFile.bind(fileStore);
    jest
      .spyOn(fileStore, "downloadFile")
      .mockImplementation(async (request) => {
        const status = await downloadFile(request);
        const json = await fileStore.readText(request.path);
        fileStore.files.set(
          request.path,
          Buffer.from(json.replace("meaning 1", "meaning 0")),
        );
        return status;
      });

    await downloadTopic(context, "french");

    expect(getDownload(context, "french")).toMatchObject({
      failure: "invalid",
    });
  });

  test("times out after 15 s", async () => {
    const { server, phone, context } = await createTopicPhone();
    server.setFault({ type: "delay", delayMs: 60_000 }, LAST_LEVEL_URL);
    const download = downloadTopic(context, "french");
    await waitFor(() => expect(server.requestedUrls).toHaveLength(4));

    await phone.clock.advanceBy(15_000);
    await download;

    expect(getDownload(context, "french")).toMatchObject({
      failure: "timeout",
    });
  });

  test("sends no request while the phone is offline", async () => {
    const { server, phone, context } = await createTopicPhone();
    phone.isOnline = false;

    await downloadTopic(context, "french");

    expect(getDownload(context, "french")).toMatchObject({
      failure: "offline",
    });
    expect(server.requestedUrls).toEqual([]);
  });

  test("fails if the topic is not published in the lesson language", async () => {
    const { context } = await createTopicPhone({
      serverPacks: [buildPack({ id: "english", explainLang: "fr" })],
    });

    expect(await downloadTopic(context, "english")).toBe(false);
  });

  test("rolls back an import that the database rejects halfway", async () => {
    const items = [...NEWER_PACK.items, ...NEWER_PACK.items];
    const { phone, context } = await createTopicPhone({
      serverPacks: [{ ...NEWER_PACK, items }],
    });

    await downloadTopic(context, "spanish");

    expect(getDownload(context, "spanish")).toMatchObject({
      failure: "storage",
    });
    expect(await readStoredItems(phone, "spanish")).toEqual(SPANISH.items);
  });

  test("is cleared by a successful retry", async () => {
    const { server, context } = await createTopicPhone();
    server.setFault({ type: "status", status: 500 });
    await downloadTopic(context, "french");
    server.setFault(null);

    expect(await downloadTopic(context, "french")).toBe(true);

    expect(getDownload(context, "french")).toBeUndefined();
  });
});
