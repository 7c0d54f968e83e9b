import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Card } from "@/content/cards";
import type { AlbumEntry } from "@/storage/records";
import { Icon } from "@/ui/Icon";
import { formatFullDate } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { CARD_ASPECT_RATIO, useCardWidths } from "../cardLayout";
import { CardFace } from "./CardFace";

export function AlbumSlot({ card, entry }: { card: Card; entry: AlbumEntry | undefined }): ReactElement {
  const { rowCardWidth: width } = useCardWidths();
  if (!entry) {
    return (
      <View
        accessible
        role="img"
        aria-label="まだめくっていない札"
        style={[styles.blank, { width, height: width / CARD_ASPECT_RATIO }]}
      >
        <View style={styles.blankInset}>
          <Icon name="waves" color={colors.separator} size={26} />
        </View>
      </View>
    );
  }

  const lastDate = formatFullDate(entry.lastDate);
  return (
    <Touchable
      label={`${card.reading}、${entry.drawCount}回、最後は${lastDate}`}
      onPress={() => router.navigate({ pathname: "/album/[id]", params: { id: card.id } })}
      style={[styles.slot, { width }]}
    >
      <CardFace cardId={card.id} width={width} />
      <View style={styles.titleRow}>
        <Text variant="strong" size={13} maxScale={1.4}>
          {card.title}
        </Text>
        <Text variant="caption" color={colors.link} maxScale={1.4}>
          {entry.drawCount}回
        </Text>
      </View>
      <Text variant="caption" color={colors.textSecondary} maxScale={1.15}>
        {entry.lastDate.replaceAll("-", ".")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: "flex-start" },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    marginTop: 6,
  },
  blank: { padding: 6, borderRadius: 4, backgroundColor: colors.paperShade },
  blankInset: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 2,
    borderColor: colors.separator,
  },
});
