import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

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
import { useInitialState } from "./useInitialState";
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

export function MainNavigator() {
  const { colors, dark } = useTheme();
  const initialState = useInitialState();
  const toastDismissalProps = useToastDismissal();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <Navigation
      initialState={initialState}
      theme={theme}
      {...toastDismissalProps}
    />
  );
}
