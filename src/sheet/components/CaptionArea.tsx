import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { useSeaPalette } from "../seaPalette";
import { CAPTION_AREA_HEIGHT, PAD_MARGIN, PAD_SHADOW_HEIGHT } from "../sheetLayout";

/** The text that lies on the sea under the pad. */
export function CaptionArea({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.area}>{children}</View>;
}

interface CaptionRowProps {
  caption: string;
  /** What a screen reader says after the caption. */
  valueText: string;
  children: ReactNode;
}

export function CaptionRow({ caption, valueText, children }: CaptionRowProps): ReactElement {
  return (
    <View accessible aria-label={`${caption}、${valueText}`} style={styles.row}>
      <Text variant="label" color={useSeaPalette().textSecondary}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: CAPTION_AREA_HEIGHT,
    paddingHorizontal: PAD_MARGIN + 8,
    marginTop: -PAD_SHADOW_HEIGHT,
    paddingTop: 6,
    paddingBottom: 2,
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10, paddingTop: 9 },
});
