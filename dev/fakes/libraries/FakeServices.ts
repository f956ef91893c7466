import type { AppProcess } from "./AppProcess";

/** Stands in for the libraries that only hold values. Keyed by package name. */
export class FakeServices {
  readonly storedItems = new Map<string, string>();
  readonly crashReports: Error[] = [];
  isConnected: boolean | null = false;
  isFirebaseConfigured = true;
  private notifyConnectionChange = () => {};

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.notifyConnectionChange();
  }

  createLibraries(process: AppProcess): Record<string, object> {
    return {
      "@react-native-async-storage/async-storage": process.bindModule({
        getItem: async (key: string) => this.storedItems.get(key) ?? null,
        setItem: async (key: string, value: string) => {
          this.storedItems.set(key, value);
        },
      }),
      "@react-native-community/netinfo": {
        configure: () => {},
        fetch: async () => ({ isConnected: this.isConnected }),
        // As in the library, a new listener receives the current state.
        addEventListener: (listener: (state: object) => void) => {
          this.notifyConnectionChange = () =>
            listener({ isConnected: this.isConnected });
          this.notifyConnectionChange();
        },
      },
      "@react-native-firebase/app": {
        getApps: () => (this.isFirebaseConfigured ? [{}] : []),
      },
      "@react-native-firebase/crashlytics": {
        getCrashlytics: () => {
          if (!this.isFirebaseConfigured) {
            throw new Error("No Firebase App '[DEFAULT]' has been created");
          }
          return {};
        },
        recordError: (_crashlytics: object, error: Error) =>
          this.crashReports.push(error),
      },
      "react-native-config": { API_BASE_URL: "https://api.wakelore.test" },
      "react-native-localize": {
        getLocales: () => [{ languageCode: "en" }],
        uses24HourClock: () => true,
      },
    };
  }
}
