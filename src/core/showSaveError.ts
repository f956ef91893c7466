import { toastAtom } from "../atoms/toast";
import type { AppContext } from "./appContext";

/** Reports a failed write, and tells the user that the change was not kept. */
export function showSaveError(
  { crashReporter, i18n, store }: AppContext,
  error: unknown,
): void {
  crashReporter.reportError(error, "save a change");
  store.set(toastAtom, { text: i18n.t("common.saveFailed") });
}
