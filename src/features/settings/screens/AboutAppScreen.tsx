import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { version } from "../../../../package.json";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { SunriseScene } from "../../../components/SunriseScene";
import { RADIUS, SPACE } from "../../../theme/tokens";

const FACT_ICONS = {
  account: "account-off-outline",
  downloads: "cloud-download-outline",
  crashes: "bug-outline",
  payments: "credit-card-outline",
  lessons: "creation-outline",
} as const;

export function AboutAppScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<StackHeader title={t("settings.about.title")} />}>
      <View accessible style={styles.identity}>
        <View style={styles.logo}>
          <SunriseScene horizon={68} sunDiameter={30} />
        </View>
        <View style={styles.texts}>
          <AppText variant="headlineMedium">{t("settings.about.name")}</AppText>
          <AppText tone="onSurfaceVariant">
            {t("settings.about.version", { version })}
          </AppText>
        </View>
      </View>
      <ListGroup title={t("settings.about.privacy")}>
        <Fact id="account" />
        <Fact id="downloads" />
        <Fact id="crashes" />
        <Fact id="payments" />
      </ListGroup>
      <ListGroup title={t("settings.groups.lessons")}>
        <Fact id="lessons" />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="scale-balance"
          title={t("settings.licences.title")}
          onPress={() => navigation.navigate("Licences")}
        />
      </ListGroup>
    </ScreenLayout>
  );
}

function Fact({ id }: { id: keyof typeof FACT_ICONS }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.fact}>
      <AppIcon name={FACT_ICONS[id]} />
      <View style={styles.texts}>
        <AppText variant="titleSmall">
          {t(`settings.about.facts.${id}.title`)}
        </AppText>
        <AppText variant="bodyMedium" tone="onSurfaceVariant">
          {t(`settings.about.facts.${id}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    padding: SPACE.xs,
  },
  logo: {
    width: 80,
    height: 80,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  fact: { flexDirection: "row", gap: SPACE.md, padding: SPACE.lg },
  texts: { flex: 1 },
});
