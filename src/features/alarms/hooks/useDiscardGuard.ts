import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/** While hasChanges, every way of leaving the screen sets isConfirming instead. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [isConfirming, setConfirming] = useState(false);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setConfirming(true);
    }
  });

  return {
    isConfirming,
    keepEditing: () => setConfirming(false),
    /** Leaves the screen with no confirmation. */
    closeScreen: () => {
      setConfirming(false);
      if (!isClosingRef.current) {
        isClosingRef.current = true;
        navigation.goBack();
      }
    },
  };
}
