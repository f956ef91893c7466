import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { RADIUS, SIZE, SPACE } from "../../../theme/tokens";

interface NoticeCardProps {
  notices: { icon: IconName; text: string }[];
  accessibilityHint?: string;
  onPress: () => void;
}

export function NoticeCard({
  notices,
  accessibilityHint,
  onPress,
}: NoticeCardProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.card, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.notices}>
        {notices.map(({ icon, text }) => (
          <View key={text} style={styles.notice}>
            <AppIcon name={icon} size={20} />
            <AppText
              variant="bodyMedium"
              tone="onSurfaceVariant"
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <AppIcon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZE.touchTarget,
    padding: SPACE.md,
    paddingLeft: SPACE.lg + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  notices: { flex: 1, gap: SPACE.sm },
  notice: { flexDirection: "row", gap: SPACE.md },
  text: { flex: 1 },
});
