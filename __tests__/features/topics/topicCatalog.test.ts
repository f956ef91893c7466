import { catalogAtom, topicsByIdAtom } from "../../../src/atoms/topics";
import type { AppContext } from "../../../src/core/appContext";
import { updateUserSettings } from "../../../src/features/settings/services/userSettings";
import { refreshCatalog } from "../../../src/features/topics/services/topicCatalog";
import type { TopicField } from "../../../src/models/lesson";
import { buildPack } from "../../support/builders";
import {
  createPhone,
  createUserPhone,
  getContext,
  restartApp,
} from "../../support/phone";
import { createTopicPhone, SPANISH } from "./topicPhone";

const CHESS = buildPack({ id: "chess", title: "Chess", field: "maths" });

function getCatalogIds({ store }: AppContext) {
  return [...store.get(catalogAtom).keys()];
}

test("offers the bundled catalog at a first launch with no network", async () => {
  const phone = await createPhone();

  expect(getCatalogIds(await phone.openApp())).toContain("astronomy");
});

test("replaces the bundled catalog with the server's", async () => {
  const { context } = await createTopicPhone({ serverPacks: [CHESS] });

  await refreshCatalog(context);

  expect(getCatalogIds(context)).toEqual(["chess"]);
});

test("offers the cached catalog after a restart with no network", async () => {
  const { phone, context } = await createTopicPhone({ serverPacks: [CHESS] });
  await refreshCatalog(context);
  phone.isOnline = false;

  expect(getCatalogIds(await restartApp(phone))).toEqual(["chess"]);
});

test("falls back to the bundled catalog if the cache is corrupt", async () => {
  const phone = await createUserPhone();
  phone.keyValueStore.values.set("topicCatalogs", '{"en":[{"id":1}]}');

  expect(getCatalogIds(await restartApp(phone))).toContain("astronomy");
});

test("keeps the previous catalog if the response is truncated", async () => {
  const { server, context } = await createTopicPhone({ serverPacks: [CHESS] });
  await refreshCatalog(context);
  server.setFault({ type: "truncate" });

  await refreshCatalog(context);

  expect(getCatalogIds(context)).toEqual(["chess"]);
});

test("reports a truncated response as invalid", async () => {
  const { server, context } = await createTopicPhone();
  server.setFault({ type: "truncate" });

  expect(await refreshCatalog(context)).toBe("invalid");
});

test("keeps the bundled catalog if the server has no topic", async () => {
  const { context } = await createTopicPhone({ serverPacks: [] });

  await refreshCatalog(context);

  expect(getCatalogIds(context)).toContain("astronomy");
});

test("omits only the topic whose field it does not know", async () => {
  const { context } = await createTopicPhone({
    serverPacks: [
      buildPack({ id: "baking", field: "cooking" as TopicField }),
      SPANISH,
    ],
  });

  await refreshCatalog(context);

  expect(getCatalogIds(context)).toEqual(["spanish"]);
});

test("keeps the title of a stored topic that the lesson language does not offer", async () => {
  const context = getContext(await createUserPhone({ packs: [CHESS] }));

  await updateUserSettings(context, { explainLang: "fr" });

  expect(context.store.get(topicsByIdAtom).get("chess")?.title).toBe("Chess");
});

test("takes a stored topic's title from the catalog of the lesson language", async () => {
  const context = getContext(await createUserPhone());

  await updateUserSettings(context, { explainLang: "fr" });

  expect(context.store.get(topicsByIdAtom).get("spanish")?.title).toBe(
    "Espagnol",
  );
});
