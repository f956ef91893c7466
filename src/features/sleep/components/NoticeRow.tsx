import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { AppIcon, type IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { DISPLAY_FONT_SCALE_LIMIT, SPACE } from "../../../theme/tokens";

interface NoticeRowProps {
  icon: IconName;
  text: string;
  isError?: boolean;
  onRetry?: () => void;
}

export function NoticeRow({
  icon,
  text,
  isError = false,
  onRetry,
}: NoticeRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(isError ? text : null);
  const tone = isError ? "error" : "onSurfaceVariant";

  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={20} color={colors[tone]} />
      <AppText
        role={isError ? "alert" : undefined}

        variant="bodyMedium"
        tone={tone}
        maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
        style={styles.text}
      >
        {text}
      </AppText>
      {onRetry && (
        <ActionButton kind="text" label={t("common.retry")} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  text: { flex: 1 },
});
