import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { AppIcon } from "../../../components/AppIcon";
import { RADIUS, SPACE } from "../../../theme/tokens";

interface SwipeToDeleteProps {
  /** Resolves with false if the deletion failed, which brings the card back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const handleOpen = async () => {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  };
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      renderRightActions={renderBackground}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}

function renderBackground(progress: SharedValue<number>) {
  return <DeleteBackground progress={progress} />;
}

function DeleteBackground({ progress }: { progress: SharedValue<number> }) {
  const { colors } = useTheme();
  // Hidden at rest, or it would tint the card's antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[
        styles.background,
        { backgroundColor: colors.errorContainer },
        visibilityStyle,
      ]}
    >
      <AppIcon name="trash-can-outline" size={28} color={colors.error} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  background: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACE.xl,
  },
});
