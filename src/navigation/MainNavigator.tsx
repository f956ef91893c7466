import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createStaticNavigation,
  DefaultTheme,
  type InitialState,
  type StaticParamList,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { type LandingScreen, landingScreenAtom } from "../atoms/navigation";
import { AlarmDiagnosticsScreen } from "../features/alarms/screens/AlarmDiagnosticsScreen";
import { AlarmEditorScreen } from "../features/alarms/screens/AlarmEditorScreen";
import { AlarmsScreen } from "../features/alarms/screens/AlarmsScreen";
import { LearnedItemsScreen } from "../features/progress/screens/LearnedItemsScreen";
import { ProgressScreen } from "../features/progress/screens/ProgressScreen";
import { AboutAppScreen } from "../features/settings/screens/AboutAppScreen";
import { LicenceListScreen } from "../features/settings/screens/LicenceListScreen";
import { SettingsHubScreen } from "../features/settings/screens/SettingsHubScreen";
import { SleepScreen } from "../features/sleep/screens/SleepScreen";
import { TopicsScreen } from "../features/topics/screens/TopicsScreen";
import { MainTabBar } from "./MainTabBar";
import { useToastDismissal } from "./useToastDismissal";

const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <MainTabBar {...props} />,
  screens: {
    Alarms: AlarmsScreen,
    Sleep: SleepScreen,
    Progress: ProgressScreen,
    Settings: SettingsHubScreen,
  },
});

const MainStack = createNativeStackNavigator({
  screens: {
    Tabs: MainTabs,
    AlarmEditor: AlarmEditorScreen,
    AlarmDiagnostics: AlarmDiagnosticsScreen,
    Topics: TopicsScreen,
    LearnedItems: LearnedItemsScreen,
    About: AboutAppScreen,
    Licences: LicenceListScreen,
  },
}).with(function MainStackNavigator({ Navigator }) {
  const isMotionReduced = useReducedMotion();
  const getAnimation = (routeName: string) =>
    routeName === "AlarmEditor" ? "slide_from_bottom" : "default";
  return (
    <Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? "none" : getAnimation(route.name),
      })}
    />
  );
});

// Types useNavigation() in the features, which do not import this module.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof MainStack> {}
  }
}

const Navigation = createStaticNavigation(MainStack);

const SETTINGS_TAB = {
  name: "Tabs",
  state: { routes: [{ name: "Settings" }] },
};

const INITIAL_STATES: Record<LandingScreen, InitialState | undefined> = {
  alarms: undefined,
  settings: { routes: [SETTINGS_TAB] },
  topics: { routes: [SETTINGS_TAB, { name: "Topics" }] },
};

export function MainNavigator() {
  const { colors, dark } = useTheme();
  const [landingScreen, setLandingScreen] = useAtom(landingScreenAtom);
  // initialState is read once, and the request must not apply to a later mount.
  useEffect(() => setLandingScreen("alarms"), [setLandingScreen]);
  const toastDismissalProps = useToastDismissal();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <Navigation
      initialState={INITIAL_STATES[landingScreen]}
      theme={theme}
      {...toastDismissalProps}
    />
  );
}
