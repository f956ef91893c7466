import type { AppDependencies } from "../../../src/core/platform/dependencies";
import type * as PhoneAdapters from "../../../src/core/platform/phone/createPhoneDependencies";
import type { AppProcess } from "./AppProcess";

interface Runtime {
  osName: "android" | "ios";
  process: AppProcess;
  /** The JavaScript of notifee, react-native-sound and SQLite runs for real above these. */
  nativeModules: Record<string, object>;
  /** By package name. Each replaces the whole package. */
  libraries: Record<string, object>;
}

function createReactNative({ osName, process, nativeModules }: Runtime) {
  const modules = Object.fromEntries(
    Object.entries(nativeModules).map(([name, module]) => [
      name,
      process.bindModule(module),
    ]),
  );
  return {
    AppRegistry: {
      registerHeadlessTask: process.headlessTasks.set.bind(
        process.headlessTasks,
      ),
    },
    AppState: {
      get currentState() {
        return process.appState;
      },
      addEventListener: (_type: "change", listener: () => void) =>
        process.addListener("appStateChange", listener),
    },
    NativeEventEmitter: class {
      addListener = process.addListener.bind(process);
    },
    NativeModules: modules,
    Platform: {
      OS: osName,
      select: (options: Record<string, unknown>) => options[osName],
    },
    TurboModuleRegistry: { get: (name: string) => modules[name] ?? null },
    Vibration: { vibrate: () => {}, cancel: () => {} },
  };
}

/** Evaluates the real adapters and their libraries anew, as a process launch does. */
export function loadAdapters(runtime: Runtime): AppDependencies {
  jest.resetModules();
  const packages = {
    ...runtime.libraries,
    "react-native": createReactNative(runtime),
  };
  for (const [name, library] of Object.entries(packages)) {
    jest.doMock(name, () => library);
  }
  return jest
    .requireActual<typeof PhoneAdapters>(
      "../../../src/core/platform/phone/createPhoneDependencies",
    )
    .createPhoneDependencies();
}
