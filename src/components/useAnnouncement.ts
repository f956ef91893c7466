import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks text on mount and whenever it changes. Live regions work only on Android. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
