import { StyleSheet } from "react-native";
import { Searchbar, useTheme } from "react-native-paper";

import { SIZE } from "../theme/tokens";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  label: string;
  clearLabel: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  label,
  clearLabel,
  onChange,
}: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <Searchbar
      icon="magnify"
      clearIcon="close"
      value={query}
      onChangeText={onChange}
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={label}
      clearAccessibilityLabel={clearLabel}
      // Removes the clear button, which a screen reader reaches even while it is invisible.
      right={query === "" ? () => null : undefined}
      placeholderTextColor={colors.onSurfaceVariant}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZE.touchTarget },
});
