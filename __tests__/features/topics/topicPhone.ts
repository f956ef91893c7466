import { waitFor } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import type { UserSeed } from "../../../dev/seedUser";
import { selectUserTopics } from "../../../src/core/database/userTopicTable";
import type { LessonItem, Pack } from "../../../src/models/lesson";
import { buildPack } from "../../support/builders";
import {
  createUserPhone,
  getContext,
  startFixtureServer,
} from "../../support/phone";

export const SPANISH = buildPack();
export const FRENCH = buildPack({ id: "french", title: "French" });
export const PYTHON = buildPack({
  id: "python",
  title: "Python",
  field: "code",
});

interface TopicPhoneOptions extends Partial<UserSeed> {
  serverPacks?: Pack[];
}

/** Returns a fixture server, and an online phone whose user has chosen Spanish by default. */
export async function createTopicPhone({
  serverPacks = [SPANISH, FRENCH, PYTHON],
  ...seed
}: TopicPhoneOptions = {}) {
  const { server, apiBaseUrl } = await startFixtureServer();
  server.packs = serverPacks;
  const phone = await createUserPhone({ apiBaseUrl, ...seed });
  return { server, phone, context: getContext(phone) };
}

export async function readStoredItems(phone: FakePhone, topicId: string) {
  const rows = await phone.sqlDriver.query<{ content: string }>(
    "SELECT content FROM items WHERE topicId = ? ORDER BY position",
    [topicId],
  );
  return rows.map(({ content }): LessonItem => JSON.parse(content));
}

export async function readChosenTopicIds(phone: FakePhone) {
  const userTopics = await selectUserTopics(phone.sqlDriver);
  return userTopics.map(({ topicId }) => topicId);
}

/** Waits for the request that a topic list sends when it mounts. */
export function waitForCachedCatalog({ keyValueStore }: FakePhone) {
  return waitFor(() =>
    expect(keyValueStore.values.has("topicCatalogs")).toBe(true),
  );
}
