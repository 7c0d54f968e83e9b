import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { colors, dayColors } from "@/ui/theme";
import type { SheetContent } from "../sheetContent";

/** Hidden from screen readers, which read the whole date from `SheetDate`. */
export function SheetHeader({ content }: { content: SheetContent }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="heading" size={24} maxScale={1.2}>
        {content.month}
        <Text variant="strong" maxScale={1.2} lineHeightRatio={2.32}>
          月
        </Text>
      </Text>
      <Text variant="label" color={colors.textSecondary} maxScale={1.3} style={styles.year}>
        {content.year}　{content.eraLabel}
      </Text>
      <Text variant="strong" size={17} color={dayColors[content.colorRole]} maxScale={1.2}>
        {content.weekdayLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: 10 },
  year: { flex: 1 },
});
