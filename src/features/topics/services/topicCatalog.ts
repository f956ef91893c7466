import * as d from "decoders";

import { fetchedCatalogsAtom, lessonLanguageAtom } from "../../../atoms/topics";
import {
  type DownloadFailure,
  getDownloadFailure,
} from "../../../core/api/downloadError";
import { fetchJson } from "../../../core/api/fetchJson";
import {
  catalogSchema,
  catalogTopicSchema,
} from "../../../core/api/topicSchemas";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import {
  type CatalogTopic,
  LESSON_LANGUAGES,
  TOPIC_FIELDS,
} from "../../../models/lesson";

const CATALOGS_KEY = "topicCatalogs";

const catalogsSchema = d.record(
  d.oneOf(LESSON_LANGUAGES),
  d.array(catalogTopicSchema),
);

export async function loadCachedCatalogs(context: AppContext): Promise<void> {
  const cached = await readStoredValue(context, CATALOGS_KEY, catalogsSchema);
  context.store.set(fetchedCatalogsAtom, (fetched) => ({
    ...cached,
    ...fetched,
  }));
}

/** Resolves with null, or with the failure that left the previous catalog in use. */
export async function refreshCatalog(
  context: AppContext,
): Promise<DownloadFailure | null> {
  const { store } = context;
  const explainLang = store.get(lessonLanguageAtom);
  try {
    const { topics } = await fetchJson(
      context,
      catalogSchema,
      (client, signal) =>
        client.GET("/topics", { params: { query: { explainLang } }, signal }),
    );
    store.set(fetchedCatalogsAtom, (catalogs) => ({
      ...catalogs,
      [explainLang]: topics.filter((topic): topic is CatalogTopic =>
        TOPIC_FIELDS.some((field) => field === topic.field),
      ),
    }));
  } catch (error) {
    return getDownloadFailure(error);
  }
  await runReported(context, "cache catalog", () =>
    writeStoredValue(context, CATALOGS_KEY, store.get(fetchedCatalogsAtom)),
  );
  return null;
}
