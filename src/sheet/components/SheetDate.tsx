import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { openDatePicker } from "@/explore/openDatePicker";
import { formatFullDate } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors, dayColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { SheetContent } from "../sheetContent";
import { useSheetScales } from "../sheetLayout";

const NUMERAL_SIZE = 144;
/** The font's own line height; a smaller one clips large glyphs on a phone. */
const NUMERAL_LINE_HEIGHT_RATIO = 1.45;
/** The distance from the top of the line to the middle of a digit, in font sizes. */
const DIGIT_CENTER_RATIO = 0.79;

/** The large day numeral, which opens the date picker. */
export function SheetDate({ content }: { content: SheetContent }): ReactElement {
  const { date, day, eraLabel, weekdayLabel, holidayName, colorRole } = content;
  const fontSize = NUMERAL_SIZE * useSheetScales().graphicScale;
  return (
    <Touchable
      label={[formatFullDate(date), weekdayLabel, holidayName, eraLabel].filter(Boolean).join("、")}
      accessibilityHint="ほかの日付をえらびます"
      onPress={() => openDatePicker(date)}
      pressedOpacity={0.8}
      style={styles.button}
    >
      <View style={styles.numeralBox}>
        <View
          style={[
            styles.numeralLine,
            {
              height: Math.ceil(fontSize * NUMERAL_LINE_HEIGHT_RATIO),
              marginTop: -fontSize * DIGIT_CENTER_RATIO,
            },
          ]}
        >
          <Text
            variant="title"
            size={fontSize}
            lineHeightRatio={NUMERAL_LINE_HEIGHT_RATIO}
            maxScale={1}
            color={dayColors[colorRole]}
            isCentered
            style={{ letterSpacing: -fontSize * 0.02 }}
          >
            {day}
          </Text>
        </View>
      </View>
      {holidayName && (
        <Text
          variant="strong"
          size={14}
          color={colors.accent}
          maxScale={1.3}
          isCentered
          style={styles.holiday}
        >
          {holidayName}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, marginRight: 8, paddingBottom: 6 },
  numeralBox: { flex: 1 },
  // The line is taller and wider than its box, so that two digits never wrap.
  numeralLine: { position: "absolute", top: "50%", left: -30, right: -30, pointerEvents: "none" },
  holiday: { letterSpacing: 1 },
});
