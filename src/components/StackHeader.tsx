import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DISPLAY_FONT_SCALE_LIMIT, SPACE } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";

interface StackHeaderProps {
  title: string;
  /** A form closes, and any other screen goes back. */
  exit?: "back" | "close";
  /** Replaces navigation.goBack, for a form inside a screen. */
  onExit?: () => void;
  action?: ReactNode;
}

export function StackHeader({
  title,
  exit = "back",
  onExit,
  action,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconAction
        icon={exit === "back" ? "arrow-left" : "close"}
        label={t(`common.${exit}`)}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="titleLarge"
        maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
});
