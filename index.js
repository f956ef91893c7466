import { AppRegistry } from "react-native";

import { name } from "./app.json";
import { createApp } from "./src/app/createApp";
import { createPhoneDependencies } from "./src/core/platform/phone/createPhoneDependencies";

const App = createApp(createPhoneDependencies());

AppRegistry.registerComponent(name, () => App);
