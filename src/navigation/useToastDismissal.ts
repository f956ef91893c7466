import {
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useRef } from "react";

import { toastAtom } from "../atoms/toast";

/** Returns navigation container props that dismiss the toast when the route changes. */
export function useToastDismissal() {
  const ref = useNavigationContainerRef<ParamListBase>();
  const routeNameRef = useRef<string>(undefined);
  const setToast = useSetAtom(toastAtom);

  const trackRoute = () => {
    const previousName = routeNameRef.current;
    routeNameRef.current = ref.getCurrentRoute()?.name;
    // The editor sets its toast for the alarm list, just before it closes.
    if (
      previousName !== routeNameRef.current &&
      previousName !== "AlarmEditor"
    ) {
      setToast(null);
    }
  };
  return { ref, onReady: trackRoute, onStateChange: trackRoute };
}
