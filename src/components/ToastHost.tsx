import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { toastAtom } from "../atoms/toast";
import { DISPLAY_FONT_SCALE_LIMIT, SIZE, SPACE } from "../theme/tokens";
import { useAnnouncement } from "./useAnnouncement";

/** Shows toastAtom in the layout flow of its parent. */
export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  useAnnouncement(toast?.text ?? null);
  if (toast === null) {
    return null;
  }
  return (
    <Snackbar
      key={toast.text}
      visible
      // TalkBack would repeat the announcement.
      accessibilityLiveRegion="none"
      action={
        toast.action && {
          ...toast.action,
          contentStyle: styles.action,
          maxFontSizeMultiplier: DISPLAY_FONT_SCALE_LIMIT,
        }
      }
      onDismiss={() =>
        setToast((current) => (current === toast ? null : current))
      }
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: SPACE.lg,
    marginTop: 0,
    borderRadius: SPACE.lg,
  },
  action: { minHeight: SIZE.touchTarget },
  wrapper: { position: "relative", paddingBottom: 0 },
});
