import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { buildSheetContent } from "../sheetContent";
import { SHEET_PADDING, useSheetScales } from "../sheetLayout";
import { SheetDate } from "./SheetDate";
import { SheetFacts } from "./SheetFacts";
import { SheetHeader } from "./SheetHeader";
import { SheetMoon } from "./SheetMoon";
import { SheetSeason } from "./SheetSeason";
import { TornEdge } from "./TornEdge";

interface SheetProps {
  date: string;
  /** Lets the moon be turned. */
  onDateChange?: (date: string) => void;
  footer?: ReactNode;
}

/** One day's paper: today, the untorn day, a day from the archive or any other date. */
export function Sheet({ date, onDateChange, footer }: SheetProps): ReactElement {
  const content = buildSheetContent(date);
  const { isCompact } = useSheetScales();
  return (
    <View style={styles.sheet}>
      <TornEdge side="sheet" />
      <View style={[styles.paper, isCompact && styles.compactPaper]}>
        <SheetHeader content={content} />
        <View style={styles.hero}>
          <SheetDate content={content} />
          <SheetMoon content={content} onDateChange={onDateChange} />
        </View>
        <SheetFacts content={content} />
        <SheetSeason content={content} />
        {content.note && (
          <Text lineHeightRatio={isCompact ? 1.5 : undefined} style={styles.note}>
            {content.note}
          </Text>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1 },
  paper: {
    flexGrow: 1,
    // Overlaps the edge above, so that no seam shows between them.
    marginTop: -1,
    paddingTop: 8,
    paddingBottom: 4,
    paddingHorizontal: SHEET_PADDING,
    backgroundColor: colors.paper,
  },
  compactPaper: { paddingTop: 0, paddingBottom: 0 },
  hero: { flexDirection: "row" },
  note: { marginTop: -3, marginBottom: 7 },
  footer: { minHeight: 58, justifyContent: "center", borderTopWidth: 1, borderTopColor: colors.separator },
});
