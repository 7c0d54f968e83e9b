import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MoonDial } from "@/moon/components/MoonDial";
import { TermButton } from "@/terms/components/TermButton";
import { formatFullDate } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import type { SheetContent } from "../sheetContent";
import { useSheetScales } from "../sheetLayout";

const DIAL_SIZE = 128;
/** Holds the longest name with its age on one line. */
const MIN_COLUMN_WIDTH = 116;

interface SheetMoonProps {
  content: SheetContent;
  onDateChange?: (date: string) => void;
}

export function SheetMoon({ content, onDateChange }: SheetMoonProps): ReactElement {
  const { date, phaseAngle, moonName, moonAgeLabel } = content;
  const { widthScale, graphicScale } = useSheetScales();
  return (
    // The width is fixed, so that the dial does not move under the finger when the name changes.
    <View style={[styles.column, { width: Math.max(DIAL_SIZE * widthScale, MIN_COLUMN_WIDTH) }]}>
      <MoonDial
        date={date}
        phaseAngle={phaseAngle}
        size={Math.round(DIAL_SIZE * graphicScale)}
        onDateChange={onDateChange}
        valueText={`${formatFullDate(date)}、${moonName.reading}`}
      />
      <TermButton
        term={moonName}
        date={date}
        label={`月の名前、${moonName.reading}、${moonAgeLabel}`}
        style={styles.name}
      >
        <Text variant="strong" size={14} maxScale={1.5}>
          {moonName.kanji}
        </Text>
        <Text variant="caption" color={colors.textSecondary} maxScale={1.5} style={styles.age}>
          {moonAgeLabel}
        </Text>
      </TermButton>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", marginTop: -2 },
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    alignContent: "flex-end",
    alignSelf: "stretch",
    columnGap: 4,
    marginTop: -16,
    marginHorizontal: -4,
    paddingTop: 16,
    paddingBottom: 6,
  },
  // The typeface has no tabular figures; a fixed width keeps the name still while the age changes.
  age: { minWidth: 53 },
});
