import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useContext } from "react";

import { paywallRequestAtom } from "../atoms/subscription";
import { ToastHost } from "./ToastHost";

/** Several screens are mounted at once, and only the visible one shows the toast. */
export function ScreenToastHost() {
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const isPaywallOpen = useAtomValue(paywallRequestAtom) !== null;
  if (isPaywallOpen) {
    return null;
  }
  return isInNavigator ? <FocusedToastHost /> : <ToastHost />;
}

function FocusedToastHost() {
  return useIsFocused() && <ToastHost />;
}
