import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CARD_BACK_PICTURE, getCardPicture } from "@/content/pictures";
import { Picture } from "@/ui/Picture";
import { colors, shadows } from "@/ui/theme";
import { CARD_ASPECT_RATIO } from "../cardLayout";

interface CardFaceProps {
  /** Null shows the back. */
  cardId: number | null;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A card in its paper margin. The control or the caption around it carries the label. */
export function CardFace({ cardId, width, style }: CardFaceProps): ReactElement {
  const margin = Math.max(2, Math.round(width * 0.032));
  return (
    <View
      style={[
        styles.paper,
        { width, height: width / CARD_ASPECT_RATIO, padding: margin, borderRadius: margin + 1 },
        style,
      ]}
    >
      <Picture
        picture={cardId === null ? CARD_BACK_PICTURE : getCardPicture(cardId)}
        isDecorative
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.paper, boxShadow: shadows.small },
  picture: { flex: 1, borderRadius: 1, backgroundColor: colors.binding },
});
