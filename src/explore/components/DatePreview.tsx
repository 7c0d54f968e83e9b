import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getPrintPicture } from "@/content/pictures";
import { Moon } from "@/moon/components/Moon";
import { buildSheetContent, SHEET_CAPTIONS } from "@/sheet/sheetContent";
import { formatFullDate, formatMonthDay } from "@/ui/japaneseFormat";
import { Picture } from "@/ui/Picture";
import { Text } from "@/ui/Text";
import { colors, dayColors, shadows } from "@/ui/theme";

/** The preview sits above the pickers in a sheet, which must not outgrow the screen. */
const MAX_SCALE = 1.3;

/** A small sheet that follows the selection. */
export function DatePreview({ date }: { date: string }): ReactElement {
  const content = buildSheetContent(date);
  const { weekdayLabel, lunisolarLabel, moonName, tide, solarTerm, microSeason } = content;
  const dayColor = dayColors[content.colorRole];
  return (
    <View
      accessible

      aria-live="polite"
      aria-label={`${formatFullDate(date)}、${weekdayLabel}、旧暦${lunisolarLabel}、${moonName.reading}`}
      style={styles.paper}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="label" color={colors.textSecondary} maxScale={MAX_SCALE}>
            {content.year}　{content.eraLabel}
          </Text>
          <View style={styles.dateRow}>
            <Text variant="heading" size={26} color={dayColor} maxScale={1.1}>
              {formatMonthDay(date)}
            </Text>
            <Text variant="strong" size={14} color={dayColor} maxScale={MAX_SCALE}>
              {weekdayLabel}
            </Text>
          </View>
          <Text size={14} maxScale={MAX_SCALE}>
            {SHEET_CAPTIONS.lunisolar} {lunisolarLabel}
          </Text>
        </View>
        <View style={styles.moon}>
          <Moon phaseAngle={content.phaseAngle} size={60} />
          <Text variant="caption" maxScale={MAX_SCALE}>
            {moonName.kanji}
          </Text>
        </View>
      </View>
      <View style={[styles.row, styles.season]}>
        <Picture picture={getPrintPicture(microSeason.id)} isDecorative style={styles.print} />
        <View style={styles.text}>
          <Text variant="heading" maxScale={MAX_SCALE}>
            {microSeason.kanji}
          </Text>
          <Text variant="label" color={colors.link} maxScale={MAX_SCALE}>
            {solarTerm.kanji}　{tide.kanji}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderTopWidth: 8,
    borderTopColor: colors.binding,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1 },
  dateRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  moon: { alignItems: "center", gap: 3 },
  season: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.separator },
  print: { width: "42%", aspectRatio: 3 / 2, borderWidth: 1, borderColor: colors.text },
});
