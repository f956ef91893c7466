import { StyleSheet } from "react-native";

import { SPACE } from "../theme/tokens";
import { AppText } from "./AppText";

interface TabHeaderProps {
  title: string;
}

export function TabHeader({ title }: TabHeaderProps) {
  return (
    <AppText role="heading" variant="headlineLarge" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg + SPACE.xs, paddingVertical: SPACE.md },
});
