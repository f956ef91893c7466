import { get, set } from "idb-keyval";

import type { FakePhone } from "../fakes/FakePhone";

const STORAGE_KEY = "phone";

/** What survives a reload of the page. Downloaded sounds are fetched again. */
export interface SavedPhone {
  /** How far the panel has moved the clock ahead. */
  clockOffsetMs: number;
  databaseBytes: Uint8Array;
  keyValues: Map<string, string>;
  subscription: FakePhone["billing"]["subscription"];
}

export function readSavedPhone(): Promise<SavedPhone | undefined> {
  return get(STORAGE_KEY);
}

export function savePhone(phone: FakePhone): Promise<void> {
  const savedPhone: SavedPhone = {
    clockOffsetMs: phone.clock.getNowMs() - Date.now(),
    databaseBytes: phone.sqlDriver.database.export(),
    keyValues: phone.keyValueStore.values,
    subscription: phone.billing.subscription,
  };
  return set(STORAGE_KEY, savedPhone);
}
