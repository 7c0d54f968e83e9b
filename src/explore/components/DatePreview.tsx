import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Moon } from "@/moon/components/Moon";
import { buildSheetContent, SHEET_CAPTIONS } from "@/sheet/sheetContent";
import { formatMonthDay } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors, dayColors, shadows } from "@/ui/theme";

export function DatePreview({ date }: { date: string }): ReactElement {
  const { year, eraLabel, weekdayLabel, colorRole, phaseAngle, lunisolarLabel, moonName } =
    buildSheetContent(date);
  return (
    <View accessible aria-live="polite" style={styles.paper}>
      <View style={styles.text}>
        <Text variant="label" color={colors.textSecondary}>
          {year}　{eraLabel}
        </Text>
        <View style={styles.dateRow}>
          <Text variant="heading" size={26} color={dayColors[colorRole]}>
            {formatMonthDay(date)}
          </Text>
          <Text variant="strong" size={14} color={dayColors[colorRole]}>
            {weekdayLabel}
          </Text>
        </View>
        <Text size={14}>
          {SHEET_CAPTIONS.lunisolar} {lunisolarLabel}
        </Text>
      </View>
      <View style={styles.moon}>
        <Moon phaseAngle={phaseAngle} size={62} />
        <Text variant="caption" maxScale={1.3} aria-label={moonName.reading}>
          {moonName.kanji}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderTopWidth: 8,
    borderTopColor: colors.binding,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
  },
  text: { flex: 1 },
  dateRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  moon: { alignItems: "center", gap: 3 },
});
