import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useServices } from "@/services/ServicesContext";
import { useSoundEffects } from "@/settings/hooks/useSound";
import type { CardDraw } from "@/storage/records";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { CARD_ASPECT_RATIO, CARD_CAPTION_HEIGHT, useCardWidths } from "../cardLayout";
import { CardCaption } from "./CardCaption";
import { OfferedCard } from "./OfferedCard";

/** With Reduce Motion the same progress drives a cross-fade. */
const FLIP_TIMING = { duration: 760, reduceMotion: ReduceMotion.Never };

interface CardTableProps {
  draw: CardDraw;
  onPick: (cardId: number) => void;
}

/** The three offered cards. The picked one turns over once its pick has been stored. */
export function CardTable({ draw: { offeredIds, cardId }, onPick }: CardTableProps): ReactElement {
  const { haptics } = useServices();
  const playSound = useSoundEffects();
  const { openCardWidth } = useCardWidths();
  const [wasPickedEarlier] = useState(cardId !== null);
  const flipProgress = useSharedValue(wasPickedEarlier ? 1 : 0);
  const captionStyle = useAnimatedStyle(() => ({ opacity: Math.max(flipProgress.get() * 2 - 1, 0) }));

  const startFlip = useEffectEvent(() => {
    playSound("flip");
    haptics.play("press");
    flipProgress.set(withTiming(1, FLIP_TIMING));
  });
  useEffect(() => {
    if (cardId !== null && !wasPickedEarlier) startFlip();
  }, [cardId, wasPickedEarlier]);

  return (
    <View style={styles.table}>
      <View style={{ width: openCardWidth, height: openCardWidth / CARD_ASPECT_RATIO }}>
        {offeredIds.map((offeredId, index) => (
          <OfferedCard
            key={offeredId}
            index={index}
            cardId={offeredId}
            pickedId={cardId}
            flipProgress={flipProgress}
            onPick={onPick}
          />
        ))}
      </View>
      <View style={styles.caption}>
        {cardId === null ? (
          <Text
            size={17}
            color={colors.textOnDark}
            maxScale={1.25}
            isCentered
            style={{ marginTop: -openCardWidth * 0.2 }}
          >
            {"ひと息ついて、\n気になる一枚をめくってください。"}
          </Text>
        ) : (
          <Animated.View style={captionStyle}>
            <CardCaption cardId={cardId} />
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { alignItems: "center" },
  caption: { minHeight: CARD_CAPTION_HEIGHT, alignSelf: "stretch" },
});
