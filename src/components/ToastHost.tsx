import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { toastAtom } from "../atoms/toast";
import { SPACE } from "../theme/tokens";

/** Clears the tab bar and a screen's primary button. */
const BOTTOM_OFFSET = 80;

/** Shows toastAtom. A native modal covers the root's host, so it mounts its own. */
export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  if (toast === null) {
    return null;
  }
  return (
    <Snackbar
      key={toast.text}
      visible
      action={toast.action}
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
  snackbar: { marginHorizontal: SPACE.lg, borderRadius: SPACE.lg },
  wrapper: { bottom: BOTTOM_OFFSET },
});
