import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { useSeaPalette } from "../seaPalette";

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
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10, paddingTop: 8 },
});
