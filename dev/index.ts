import {
  AppRegistry,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

import { name } from "../app.json";
import { createApp } from "../src/app/createApp";
import { createPhoneDependencies } from "../src/core/platform/phone/createPhoneDependencies";
import { StoredFakeBilling } from "./fakes/StoredFakeBilling";

const API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The development server runs on the computer that serves the Metro bundle. */
function getLocalApiBaseUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      "SourceCode",
    ).getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? "localhost";
  return `http://${host}:${API_PORT}`;
}

const phoneDependencies = createPhoneDependencies();
const App = createApp({
  ...phoneDependencies,
  apiBaseUrl: getLocalApiBaseUrl(),
  billing: new StoredFakeBilling(phoneDependencies),
});

AppRegistry.registerComponent(name, () => App);
