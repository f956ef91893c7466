import * as v from "valibot";

import type { AppContext } from "./appContext";
import { runReported } from "./runReported";

/** Returns undefined if the value is missing, unreadable or does not match the schema. */
export function readStoredValue<Value>(
  context: AppContext,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | undefined> {
  return runReported(context, `read ${key}`, async () => {
    const json = await context.keyValueStore.getItem(key);
    return json === null ? undefined : v.parse(schema, JSON.parse(json));
  });
}

export function writeStoredValue(
  { keyValueStore }: AppContext,
  key: string,
  value: unknown,
): Promise<void> {
  return keyValueStore.setItem(key, JSON.stringify(value));
}
