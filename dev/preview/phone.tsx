import "./previewApi";

import { useSyncExternalStore } from "react";
import { createRoot } from "react-dom/client";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";

import { AppRoot } from "../../src/app/AppRoot";
import { FakePhone } from "../fakes/FakePhone";
import { seedUser } from "../seedUser";
import { BrowserAudioOutput } from "./BrowserAudioOutput";
import { readSavedPhone, savePhone } from "./savedPhone";

const POLL_INTERVAL_MS = 100;
const SAVE_INTERVAL_MS = 500;

const {
  now,
  languageTag = navigator.language,
  seed,
} = window.previewOptions ?? {};
const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
const { timeZone, hour12 } = new Intl.DateTimeFormat(languageTag, {
  hour: "numeric",
}).resolvedOptions();

const isReinstall = new URLSearchParams(location.search).has("reinstall");
const saved = isReinstall ? undefined : await readSavedPhone();

const phone = new FakePhone({
  apiBaseUrl: import.meta.env.VITE_API_BASE_URL ?? "http://127.0.0.1:8000",
  database: new Database(saved?.databaseBytes),
  nowMs:
    now === undefined
      ? Date.now() + (saved?.clockOffsetMs ?? 0)
      : Date.parse(now),
  timeZone,
});
saved?.keyValues.forEach((value, key) =>
  phone.keyValueStore.values.set(key, value),
);
phone.billing.subscription = saved?.subscription ?? null;
phone.audioPlayer.output = new BrowserAudioOutput(phone.fileStore);
phone.device.locale = {
  languageCodes: [new Intl.Locale(languageTag).language],
  uses24HourClock: !hour12,
  firstWeekday: languageTag === "en-US" ? 0 : 1,
};

await (seed ? seedUser(phone, seed) : phone.openApp());
window.phone = phone;
createRoot(document.getElementById("root")!).render(<PhoneScreen />);
if (now === undefined) {
  void followRealTime();
  setInterval(() => savePhone(phone), SAVE_INTERVAL_MS);
}

/** Shows the app while it is in the foreground, and otherwise a launcher. */
function PhoneScreen() {
  const context = useSyncExternalStore(subscribeByPolling, () =>
    phone.device.isForeground ? phone.context : null,
  );
  return context ? (
    <AppRoot context={context} />
  ) : (
    <button className="launcher" onClick={() => phone.openApp()}>
      Open Wakelore
    </button>
  );
}

function subscribeByPolling(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

async function followRealTime(): Promise<never> {
  for (let previousMs = Date.now(); ;) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const elapsedMs = Date.now() - previousMs;
    previousMs += elapsedMs;
    await phone.clock.advanceBy(elapsedMs);
  }
}
