import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { Sheet } from "../../../components/Sheet";
import { StackHeader } from "../../../components/StackHeader";
import { Touchable } from "../../../components/Touchable";
import licences from "../../../generated/licences.json";
import { SPACE } from "../../../theme/tokens";

type LicensedWork = (typeof licences.works)[number];

export function LicenceListScreen() {
  const { t } = useTranslation();
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<StackHeader title={t("settings.licences.title")} />}
    >
      <FlatList
        data={licences.works}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <AppText tone="onSurfaceVariant" style={styles.introduction}>
            {t("settings.licences.introduction")}
          </AppText>
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => setOpenWork(item)} style={styles.row}>
            <View style={styles.texts}>
              <AppText variant="titleSmall">{item.name}</AppText>
              <AppText variant="bodyMedium" tone="onSurfaceVariant">
                {item.licence}
              </AppText>
            </View>
            <AppIcon name="chevron-right" size={22} />
          </Touchable>
        )}
      />
      {openWork && (
        <Sheet title={openWork.name} onClose={() => setOpenWork(null)}>
          <AppText variant="bodyMedium" style={styles.licenceText}>
            {[openWork.notice, licences.texts[openWork.textIndex]]
              .filter(Boolean)
              .join("\n\n")}
          </AppText>
        </Sheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg + SPACE.xs, paddingBottom: SPACE.lg },
  introduction: { marginBottom: SPACE.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  licenceText: { paddingHorizontal: SPACE.xs },
});
