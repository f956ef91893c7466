import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../dependencies";

/** Keeps the type and the stack frames. A message can quote lesson content. */
function redactError(error: unknown, operation: string): Error {
  if (!(error instanceof Error)) {
    return new Error(`${operation} failed`);
  }
  const redactedError = new Error(`${operation} failed with ${error.name}`);
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  redactedError.stack = [String(redactedError), ...frames].join("\n");
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  // A build without a Firebase configuration file has no default app.
  // getCrashlytics also installs the handler for uncaught JavaScript errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    reportError(error, operation) {
      if (crashlytics) {
        recordError(crashlytics, redactError(error, operation), operation);
      } else {
        console.warn(`${operation} failed`, error);
      }
    },
  };
}
