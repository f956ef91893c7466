import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";

import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { ExampleCardContent } from "../components/ExampleCardContent";
import { LessonCard } from "../components/LessonCard";
import { MeaningCardContent } from "../components/MeaningCardContent";
import { SessionHeader } from "../components/SessionHeader";
import type { SessionStepProps } from "../components/sessionStepProps";
import { TermCardContent } from "../components/TermCardContent";
import { registerTouch } from "../services/ringer";
import { startChallenge } from "../services/sessionActions";

/** Vertical drags below this horizontal distance scroll a long card. */
const SWIPE_THRESHOLD = 12;
/** A release below this speed, in dp per second, is a drag and not a flick. */
const MAX_DRAG_VELOCITY = 200;
/** The cards and their dots, in dp at a font scale of 1. */
const MAX_DECK_HEIGHT = 560;

export function LessonScreen({ session, lesson }: SessionStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const { width, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef<CarouselRef>(null);
  const [cardIndex, setCardIndex] = useState(0);

  const cards = [
    {
      title: t(
        lesson.topic.field === "languages"
          ? "session.lesson.word"
          : "session.lesson.term",
      ),
      nextLabel: t("session.lesson.toMeaning"),
      Content: TermCardContent,
    },
    {
      title: t("session.lesson.meaning"),
      nextLabel: t("session.lesson.toExample"),
      Content: MeaningCardContent,
    },
    {
      title: t("session.lesson.example"),
      nextLabel: null,
      Content: ExampleCardContent,
    },
  ];
  useAnnouncement(cards[cardIndex]?.title ?? null);
  const selectCard = (index: number) => {
    setCardIndex(index);
    // A screen reader's activation sends no touch event.
    registerTouch(context);
  };
  const moveByCards = (cardCount: number) => {
    const index = Math.min(
      Math.max(cardIndex + cardCount, 0),
      cards.length - 1,
    );
    carouselRef.current?.scrollTo({ index, animated: !isMotionReduced });
    selectCard(index);
  };
  // The carousel pages only on a flick, and would undo a slow drag however far it went.
  const configureSwipe = (gesture: CarouselPanGesture) =>
    gesture
      .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
      .onEnd(({ translationX, velocityX }) => {
        "worklet";
        const isDrag = Math.abs(velocityX) < MAX_DRAG_VELOCITY;
        if (isDrag && Math.abs(translationX) > width / 3) {
          scheduleOnRN(moveByCards, -Math.sign(translationX));
        }
      });

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <SessionHeader session={session} lesson={lesson} step={cardIndex + 1} />
      }
      footer={
        <ActionButton
          label={t("session.lesson.answer")}
          isDisabled={cardIndex < cards.length - 1}
          onPress={() => startChallenge(context)}
        />
      }
    >
      <View
        style={[
          styles.deck,
          { maxHeight: MAX_DECK_HEIGHT * Math.max(fontScale, 1) },
        ]}
      >
        <Carousel
          ref={carouselRef}
          data={cards}
          loop={false}
          itemSize={width}
          style={styles.carousel}
          onConfigurePanGesture={configureSwipe}
          onSnapToItem={selectCard}
          renderItem={({ item: { title, nextLabel, Content }, index }) => (
            <LessonCard
              title={title}
              isCurrent={index === cardIndex}
              isReview={lesson.isReview}
              next={
                nextLabel === null
                  ? undefined
                  : { label: nextLabel, onPress: () => moveByCards(1) }
              }
            >
              <Content lesson={lesson} />
            </LessonCard>
          )}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("session.lesson.card", {
            number: cardIndex + 1,
            total: cards.length,
          })}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveByCards(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          style={styles.dots}
        >
          {cards.map(({ title }, index) => (
            <View
              key={title}
              style={[
                styles.dot,
                index === cardIndex && styles.currentDot,
                {
                  backgroundColor:
                    index === cardIndex
                      ? colors.primary
                      : colors.outlineVariant,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1, width: "100%" },
  deck: { flex: 1, marginVertical: "auto" },
  dots: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.full },
  currentDot: { width: SPACE.xl },
});
