import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import { ON_IMAGE_COLOR, SCENE_COLORS, SUN_COLOR } from "../theme/palette";

const RISE_DURATION_MS = 45_000;
const HALO_SCALES = [2.9, 2.1, 1.45];

/** In a 100 by 100 box that is stretched from the horizon to the bottom edge. */
const HILL_PATHS = [
  "M0 14C18 -4 32 12 55 18S86 -8 100 7V100H0Z",
  "M0 36C20 52 32 28 52 32S84 54 100 40V100H0Z",
  "M0 66C16 50 34 68 56 71S88 48 100 59V100H0Z",
];

/** Percentages of the sky. The steps scatter the stars with no visible pattern. */
const STARS = Array.from({ length: 30 }, (_, index) => ({
  x: (index * 61.803 + 7) % 100,
  y: 28 + 24 * Math.sin(index ** 3),
  radius: 0.6 + (index % 3) * 0.3,
  opacity: 0.3 + (index % 4) * 0.15,
}));

/** A star among a banner's text would read as punctuation. */
const BANNER_STARS = STARS.filter(({ x, y }) => x > 70 || y < 12);

interface SunriseSceneProps {
  time?: keyof typeof SCENE_COLORS;
  /** The top of the hills, as a percentage of the height. */
  horizon?: number;
  /** The sun's centre, as percentages of the width and the height. */
  sunX?: number;
  sunY?: number;
  sunDiameter?: number;
  /** Replaces the front hill's colour, so that the scene merges into what is below. */
  groundColor?: string;
  isSunRising?: boolean;
  /** Drawn at the centre of the sun. */
  children?: ReactNode;
}

/** The app's illustration. It fills its parent, behind the siblings that follow it. */
export function SunriseScene({
  time = "dawn",
  horizon = 78,
  sunX = 50,
  sunY = horizon,
  sunDiameter = 88,
  groundColor,
  isSunRising = false,
  children,
}: SunriseSceneProps) {
  const gradientId = useId();
  const { sky, hills } = SCENE_COLORS[time];
  const hillColors = [hills[0], hills[1], groundColor ?? hills[2]];

  const sunOffset = useSharedValue(0);
  useEffect(() => {
    if (isSunRising) {
      sunOffset.value = withTiming(-sunDiameter / 2, {
        duration: RISE_DURATION_MS,
        easing: Easing.out(Easing.quad),
      });
    }
  }, [isSunRising, sunDiameter, sunOffset]);
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sunOffset.value }],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {sky.map(({ offset, color }) => (
              <Stop
                key={color}
                offset={(offset * horizon) / 100}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {time !== "morning" &&
          (time === "night" ? BANNER_STARS : STARS).map(
            ({ x, y, radius, opacity }) => (
              <Circle
                key={x}
                cx={`${x}%`}
                cy={`${(y * horizon) / 100}%`}
                r={radius}
                fill={ON_IMAGE_COLOR}
                opacity={opacity}
              />
            ),
          )}
      </Svg>

      <Animated.View
        style={[
          styles.sunCentre,
          { left: `${sunX}%`, top: `${sunY}%` },
          riseStyle,
        ]}
      >
        {HALO_SCALES.map((scale) => (
          <View
            key={scale}
            style={[
              styles.disc,
              styles.halo,
              getDiscLayout(sunDiameter * scale),
            ]}
          />
        ))}
        <View style={[styles.disc, getDiscLayout(sunDiameter)]}>
          {children}
        </View>
      </Animated.View>

      <View style={[styles.hills, { top: `${horizon}%` }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={hillColors[index]} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

function getDiscLayout(diameter: number) {
  const radius = diameter / 2;
  return {
    width: diameter,
    height: diameter,
    borderRadius: radius,
    left: -radius,
    top: -radius,
  };
}

const styles = StyleSheet.create({
  scene: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    pointerEvents: "none",
  },
  sunCentre: { position: "absolute" },
  disc: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: SUN_COLOR,
  },
  halo: { opacity: 0.13 },
  // The overhang hides the sky's antialiased bottom row.
  hills: { position: "absolute", left: 0, right: 0, bottom: -1 },
});
