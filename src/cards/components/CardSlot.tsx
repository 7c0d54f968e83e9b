import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCard } from "@/content/cards";
import { CARD_DRAWS } from "@/storage/records";
import { isUnreadable, useRecord } from "@/storage/useRecord";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { CardFace } from "./CardFace";

export const UNREADABLE_DRAW_MESSAGE = "札を読み込めませんでした";

const TITLE = "きょうの海の札";
const PROMPT_TEXT = "一枚えらんで、めくる";
const THUMBNAIL_WIDTH = 29;
const FAN_ROTATIONS = ["-6deg", "0deg", "6deg"];

/** The foot of today's sheet: three face-down cards, or the card that was drawn. */
export function CardSlot({ date }: { date: string }): ReactElement {
  const draw = useRecord(CARD_DRAWS.locate(date));
  const card = draw.value?.cardId ? getCard(draw.value.cardId) : null;
  const prompt = isUnreadable(draw) ? UNREADABLE_DRAW_MESSAGE : PROMPT_TEXT;
  return (
    <Touchable
      label={card ? `${TITLE}、${card.reading}、${card.phrase}` : `${TITLE}、${prompt}`}
      onPress={() => router.navigate("/cards")}
      style={styles.slot}
    >
      <View style={styles.text}>
        <Text variant="strong" size={14} maxScale={1.4}>
          {card ? `${TITLE}　${card.title}` : TITLE}
        </Text>
        <Text variant="caption" color={colors.textSecondary} maxScale={1.6}>
          {card?.phrase ?? prompt}
        </Text>
      </View>
      {(card ? ["4deg"] : FAN_ROTATIONS).map((rotate) => (
        <CardFace
          key={rotate}
          cardId={card?.id ?? null}
          width={THUMBNAIL_WIDTH}
          style={{ transform: [{ rotate }] }}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingTop: 7,
    paddingBottom: 4,
    paddingRight: 2,
  },
  text: { flex: 1, paddingRight: 4 },
});
