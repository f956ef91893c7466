import { EventEmitter } from "node:events";

type Task = (data?: unknown) => Promise<void>;

/** One run of the app's process: its JavaScript runtime's connection to native code. */
export class AppProcess {
  isAlive = true;
  appState: "active" | "inactive" | "background" = "background";
  runningTaskCount = 0;
  readonly events = new EventEmitter();
  readonly headlessTasks = new Map<string, () => Task>();

  constructor(private readonly onNativeCall: (methodName: string) => void) {}

  get isInForeground(): boolean {
    return this.appState !== "background";
  }

  setAppState(appState: AppProcess["appState"]): void {
    if (appState !== this.appState) {
      this.appState = appState;
      this.events.emit("appStateChange", appState);
    }
  }

  addListener<Value>(name: string, listener: (value: Value) => unknown) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async runHeadlessTask(name: string, data?: unknown): Promise<void> {
    const createTask = this.headlessTasks.get(name);
    if (createTask === undefined) {
      throw new Error(`No headless task is registered as "${name}"`);
    }
    this.runningTaskCount += 1;
    await createTask()(data);
    this.runningTaskCount -= 1;
  }

  /** After a kill, a method of the returned module has no effect and never settles. */
  bindModule<Module extends object>(module: Module): Module {
    const entries = Object.entries(module).map(([name, member]) => [
      name,
      typeof member !== "function"
        ? member
        : (...parameters: unknown[]) => {
            if (!this.isAlive) {
              return new Promise(() => {});
            }
            const result = member(...parameters);
            this.onNativeCall(name);
            return result;
          },
    ]);
    return Object.fromEntries(entries);
  }

  kill(): void {
    this.isAlive = false;
    this.events.removeAllListeners();
  }
}
