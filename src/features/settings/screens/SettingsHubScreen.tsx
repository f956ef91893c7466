import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settings";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TabHeader } from "../../../components/TabHeader";
import { THEME_PREFERENCES } from "../../../models/settings";
import { SubscriptionBanner } from "../../subscription/components/SubscriptionBanner";
import { LessonSettingsGroup } from "../components/LessonSettingsGroup";
import { RingChecksRow } from "../components/RingChecksRow";
import { SettingPickerRow } from "../components/SettingPickerRow";
import { SubscriptionGroup } from "../components/SubscriptionGroup";
import { TestAlarmRow } from "../components/TestAlarmRow";

export function SettingsHubScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme } = useAtomValue(userSettingsAtom);

  return (
    <ScreenLayout
      isTab
      header={<TabHeader title={t("common.tabs.settings")} />}
    >
      <SubscriptionBanner />
      <LessonSettingsGroup />
      <ListGroup title={t("settings.groups.alarm")}>
        <RingChecksRow />
        <TestAlarmRow />
      </ListGroup>
      <SubscriptionGroup />
      <ListGroup title={t("settings.groups.app")}>
        <SettingPickerRow
          field="theme"
          icon="theme-light-dark"
          title={t("settings.theme.title")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          selectedValue={theme}
        />
        <ListRow
          icon="information-outline"
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
