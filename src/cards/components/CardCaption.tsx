import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCard } from "@/content/cards";
import { getCardPicture } from "@/content/pictures";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";

/** The title and the phrase under an open card. */
export function CardCaption({ cardId }: { cardId: number }): ReactElement {
  const { title, reading, phrase } = getCard(cardId);
  return (
    <View
      accessible

      aria-label={`${reading}、${phrase}${getCardPicture(cardId).description}`}
      style={styles.caption}
    >
      <Text variant="heading" size={26} color={colors.textOnDark} isCentered style={styles.title}>
        {title}
      </Text>
      <Text size={17} color={colors.textOnDark} maxScale={1.5} isCentered>
        {/* Breaks at the first pause, so that a centered phrase does not end on a lone character. */}
        {phrase.replace(/([、。])(?=.)/, "$1\n")}
      </Text>
    </View>
  );
}

export function CardDisclaimer({ color }: { color: string }): ReactElement {
  return (
    <Text variant="caption" color={color} maxScale={1.5} isCentered>
      {"海の札は、占いではありません。\nどの札にも、吉凶や上下はありません。"}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 8, marginTop: 20 },
  title: { letterSpacing: 4 },
});
