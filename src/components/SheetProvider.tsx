import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openSheetCountAtom } from "../atoms/sheet";

interface SheetProviderProps {
  children: ReactNode;
}

/** Hosts every Sheet, and hides children from screen readers while one is open. */
export function SheetProvider({ children }: SheetProviderProps) {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
