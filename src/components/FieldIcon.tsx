import { StyleSheet, View } from "react-native";

import type { TopicField } from "../models/lesson";
import { FIELD_COLORS, ON_IMAGE_COLOR } from "../theme/palette";
import { RADIUS } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";

export const FIELD_ICONS: Record<TopicField, IconName> = {
  languages: "translate",
  code: "code-braces",
  science: "atom",
  history: "pillar",
  maths: "calculator-variant-outline",
  business: "finance",
  arts: "palette-outline",
  geography: "earth",
};

interface FieldIconProps {
  field: TopicField;
}

export function FieldIcon({ field }: FieldIconProps) {
  return (
    <View style={[styles.tile, { backgroundColor: FIELD_COLORS[field] }]}>
      <AppIcon name={FIELD_ICONS[field]} color={ON_IMAGE_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.icon,
  },
});
