import type { FakePhone } from "../fakes/FakePhone";
import type { UserSeed } from "../seedUser";

/** Set on window by Playwright before the page loads. */
export interface PreviewOptions {
  /** Freezes the clock at this ISO time. Without it, the clock runs. */
  now?: string;
  /** Sets the language, the clock format and the first weekday. The default is the browser's. */
  languageTag?: string;
  /** Without it, the app starts as a fresh install. */
  seed?: UserSeed;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** The panel and Playwright operate the phone through it. */
    phone: FakePhone;
  }
}
