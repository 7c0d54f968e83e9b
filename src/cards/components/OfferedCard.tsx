import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from "react-native-reanimated";
import { Touchable } from "@/ui/Touchable";
import { CARD_GAP, useCardWidths } from "../cardLayout";
import { CardFace } from "./CardFace";

const POSITION_NAMES = ["左", "まんなか", "右"];
const FAN = { rotationDeg: 4, drop: 10 };

interface OfferedCardProps {
  /** 0 to 2, from the left. */
  index: number;
  cardId: number;
  /** The card that was picked from the three, if any. */
  pickedId: number | null;
  /** Runs from 0 to 1 as the picked card turns over. */
  flipProgress: SharedValue<number>;
  onPick: (cardId: number) => void;
}

/** One of the three cards. It is laid out at its open size and scaled down, so that it stays sharp as it grows. */
export function OfferedCard({
  index,
  cardId,
  pickedId,
  flipProgress,
  onPick,
}: OfferedCardProps): ReactElement {
  const { rowCardWidth, openCardWidth } = useCardWidths();
  const isReducedMotion = useReducedMotion();
  const isPicked = cardId === pickedId;
  const side = index - 1;

  const cardStyle = useAnimatedStyle(() => {
    const progress = flipProgress.get();
    const openProgress = isPicked ? (isReducedMotion ? 1 : progress) : 0;
    const fadeIn = isReducedMotion ? progress : 1;
    // The card turns edge-on and back, and its face is uncovered at the midpoint.
    const turnDeg = openProgress < 0.5 ? openProgress * 180 : openProgress * 180 - 180;
    return {
      opacity: isPicked ? fadeIn : Math.max(1 - progress * 2.5, 0),
      transform: [
        { perspective: 1200 },
        { translateX: side * (rowCardWidth + CARD_GAP - 4) * (1 - openProgress) },
        { translateY: Math.abs(side) * FAN.drop * (1 - openProgress) },
        { scale: interpolate(openProgress, [0, 1], [(rowCardWidth - 6) / openCardWidth, 1]) },
        { rotateZ: `${side * FAN.rotationDeg * (1 - openProgress)}deg` },
        { rotateY: `${turnDeg}deg` },
      ],
    };
  });
  const faceStyle = useAnimatedStyle(() => ({
    opacity: isReducedMotion || flipProgress.get() >= 0.5 ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden={pickedId !== null}
      style={[styles.layer, isPicked && styles.picked, cardStyle]}
    >
      <Touchable
        label={`${POSITION_NAMES[index]}の札をめくる`}
        disabled={pickedId !== null}
        onPress={() => onPick(cardId)}
      >
        <CardFace cardId={null} width={openCardWidth} />
      </Touchable>
      {isPicked && (
        <Animated.View style={[styles.layer, faceStyle]}>
          <CardFace cardId={cardId} width={openCardWidth} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute" },
  picked: { zIndex: 1 },
});
