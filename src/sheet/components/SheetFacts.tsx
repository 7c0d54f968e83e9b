import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Term } from "@/content/terms";
import { TermButton } from "@/terms/components/TermButton";
import { useIsLargeText } from "@/ui/FontScaleContext";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { SHEET_CAPTIONS, type SheetContent } from "../sheetContent";
import { useSheetScales } from "../sheetLayout";

const VALUE_SIZE = 21;
const LONGEST_FULL_SIZE_VALUE = 6;

interface FactProps {
  term: Term;
  date: string;
  caption: string;
  captionColor?: string;
  value: string;
  valueColor?: string;
  label: string;
  /** Applied when the facts stand side by side. */
  columnStyle: StyleProp<ViewStyle>;
}

function Fact({
  caption,
  captionColor,
  value,
  valueColor,
  columnStyle,
  ...buttonProps
}: FactProps): ReactElement {
  const isStacked = useIsLargeText();
  const fullSize = VALUE_SIZE * Math.min(useSheetScales().widthScale, 1.08);
  const size = isStacked ? VALUE_SIZE : fullSize * Math.min(1, LONGEST_FULL_SIZE_VALUE / value.length);
  return (
    <TermButton {...buttonProps} style={isStacked ? styles.stackedFact : [styles.fact, columnStyle]}>
      <Text variant="caption" color={captionColor ?? colors.textSecondary} maxScale={isStacked ? 1.6 : 1.05}>
        {caption}
      </Text>
      <Text
        variant="heading"
        size={size}
        lineHeightRatio={30 / size}
        color={valueColor}
        maxScale={isStacked ? 1.2 : 1}
      >
        {value}
      </Text>
    </TermButton>
  );
}

/** The lunisolar date, the tide and the solar term. */
export function SheetFacts({ content }: { content: SheetContent }): ReactElement {
  const { date, lunisolarLabel, lunarMonth, tide, solarTerm, isSolarTermStart } = content;
  const isStacked = useIsLargeText();
  const { isCompact } = useSheetScales();
  return (
    <View style={[styles.facts, !isStacked && styles.row, isCompact && styles.compact]}>
      <Fact
        term={lunarMonth}
        date={date}
        caption={SHEET_CAPTIONS.lunisolar}
        value={lunisolarLabel}
        label={`旧暦、${lunisolarLabel.replace("閏", "うるう")}`}
        columnStyle={styles.lunisolar}
      />
      <Fact
        term={tide}
        date={date}
        caption={SHEET_CAPTIONS.tide}
        value={tide.kanji}
        valueColor={colors.link}
        label={`潮、${tide.reading}`}
        columnStyle={styles.tide}
      />
      <Fact
        term={solarTerm}
        date={date}
        caption={isSolarTermStart ? SHEET_CAPTIONS.solarTermStart : SHEET_CAPTIONS.solarTerm}
        captionColor={isSolarTermStart ? colors.accent : undefined}
        value={solarTerm.kanji}
        valueColor={isSolarTermStart ? colors.accent : undefined}
        label={`二十四節気、${isSolarTermStart ? SHEET_CAPTIONS.solarTermStart : ""}${solarTerm.reading}`}
        columnStyle={styles.solarTerm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.text,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  compact: { paddingVertical: 3 },
  row: { flexDirection: "row" },
  fact: { alignItems: "center" },
  stackedFact: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  lunisolar: { width: "46%" },
  tide: { width: "26%", borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.separator },
  solarTerm: { width: "28%" },
});
