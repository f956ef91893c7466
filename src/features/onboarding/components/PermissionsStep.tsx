import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ListGroup } from "../../../components/ListGroup";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { OnboardingLayout } from "./OnboardingLayout";
import type { StepProps } from "./stepProps";

const PERMISSIONS = [
  { id: "notifications", icon: "bell-ring-outline" },
  { id: "alarms", icon: "alarm" },
] as const;

interface PermissionsStepProps extends StepProps {
  isLoading: boolean;
}

/** Explains the OS's prompts before they appear. */
export function PermissionsStep(props: PermissionsStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <OnboardingLayout
      {...props}
      title={t("onboarding.permissions.title")}
      message={t("onboarding.permissions.message")}
    >
      <ListGroup>
        {PERMISSIONS.map(({ id, icon }) => (
          <View key={id} accessible style={styles.row}>
            <View
              style={[
                styles.icon,
                { backgroundColor: colors.primaryContainer },
              ]}
            >
              <AppIcon name={icon} color={colors.primary} />
            </View>
            <View style={styles.texts}>
              <AppText variant="titleSmall">
                {t(`onboarding.permissions.${id}.title`)}
              </AppText>
              <AppText variant="bodyMedium" tone="onSurfaceVariant">
                {t(`onboarding.permissions.${id}.description`)}
              </AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  icon: { padding: SPACE.sm, borderRadius: RADIUS.icon },
  texts: { flex: 1 },
});
