import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Palette } from "../theme/palette";
import { SIZE, SPACE } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ListRowProps {
  icon: IconName;
  title: string;
  value?: string;
  valueTone?: keyof Palette;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  icon,
  title,
  value,
  valueTone = "onSurfaceVariant",
  trailing = <AppIcon name="chevron-right" size={22} />,
  onPress,
}: ListRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppIcon name={icon} />
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {value !== undefined && (
          <AppText tone={valueTone} numberOfLines={2}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  // The value moves under the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    marginLeft: SPACE.xs,
  },
});
