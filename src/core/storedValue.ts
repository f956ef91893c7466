import { type Decoder, formatShort } from "decoders";

import type { AppContext } from "./appContext";
import { runReported } from "./runReported";

/** Returns undefined if the value is missing, unreadable or does not match the schema. */
export function readStoredValue<Value>(
  context: AppContext,
  key: string,
  schema: Decoder<Value>,
): Promise<Value | undefined> {
  return runReported(context, `read ${key}`, async () => {
    const json = await context.keyValueStore.getItem(key);
    // The default formatter would put the stored value in the crash report.
    return json === null
      ? undefined
      : schema.verify(JSON.parse(json), formatShort);
  });
}

export function writeStoredValue(
  { keyValueStore }: AppContext,
  key: string,
  value: unknown,
): Promise<void> {
  return keyValueStore.setItem(key, JSON.stringify(value));
}
