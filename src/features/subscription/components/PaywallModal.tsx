import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";

import {
  paywallRequestAtom,
  subscriptionStatusAtom,
} from "../../../atoms/subscription";
import { PaywallContent } from "./PaywallContent";

/** Shows paywallRequestAtom, and completes its action as soon as Pro is active. */
export function PaywallModal() {
  const [request, setRequest] = useAtom(paywallRequestAtom);
  const isUnlocked = useAtomValue(subscriptionStatusAtom) === "active";
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (request !== null && isUnlocked) {
      setRequest(null);
      request.onUnlocked?.();
    }
  }, [request, isUnlocked, setRequest]);

  // A session unmounts the modal together with the screen that made the request.
  useEffect(() => () => setRequest(null), [setRequest]);

  if (request === null) {
    return null;
  }
  const closePaywall = () => setRequest(null);
  return (
    <Modal
      isVisible
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={closePaywall}
      style={styles.modal}
    >
      <PaywallContent feature={request.feature} onClose={closePaywall} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
