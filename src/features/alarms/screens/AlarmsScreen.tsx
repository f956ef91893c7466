import { useNavigation } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { alarmListAtom } from "../../../atoms/alarms";
import {
  SCREEN_CONTENT_STYLE,
  ScreenLayout,
} from "../../../components/ScreenLayout";
import { TabHeader } from "../../../components/TabHeader";
import type { Alarm } from "../../../models/alarm";
import { SPACE } from "../../../theme/tokens";
import { ADD_BUTTON_SIZE, AddAlarmButton } from "../components/AddAlarmButton";
import { AlarmRow } from "../components/AlarmRow";
import { NextAlarmBanner } from "../components/NextAlarmBanner";
import { NoAlarms } from "../components/NoAlarms";
import { ProLapseNotice } from "../components/ProLapseNotice";
import { RingProblemBanner } from "../components/RingProblemBanner";
import { RingRiskNotice } from "../components/RingRiskNotice";

const sortedAlarmsAtom = atom((get) =>
  [...get(alarmListAtom)].sort(
    (first, second) =>
      first.hour - second.hour ||
      first.minute - second.minute ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  ),
);

export function AlarmsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const header = <TabHeader title={t("common.tabs.alarms")} />;
  const openEditor = () => navigation.navigate("AlarmEditor");

  if (alarms.length === 0) {
    return (
      <ScreenLayout isTab header={header}>
        <RingProblemBanner />
        <RingRiskNotice />
        <NoAlarms onAdd={openEditor} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      isTab
      isScrollable={false}
      header={header}
      floatingButton={<AddAlarmButton onPress={openEditor} />}
    >
      <FlatList
        data={alarms}
        renderItem={renderRow}
        ListHeaderComponent={ListHeader}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      />
    </ScreenLayout>
  );
}

function renderRow({ item }: { item: Alarm }) {
  return <AlarmRow alarm={item} />;
}

function ListHeader() {
  return (
    <View style={styles.listHeader}>
      <RingProblemBanner />
      <NextAlarmBanner />
      <ProLapseNotice />
      <RingRiskNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_SIZE + SPACE.xxl },
  listHeader: { gap: SPACE.md },
});
