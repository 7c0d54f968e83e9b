import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getPrintPicture } from "@/content/pictures";
import { TermButton } from "@/terms/components/TermButton";
import { useFontScale } from "@/ui/FontScaleContext";
import { Picture } from "@/ui/Picture";
import { colors } from "@/ui/theme";
import type { SheetContent } from "../sheetContent";
import { useSheetScales } from "../sheetLayout";
import { VerticalText } from "./VerticalText";

/** The print takes the sheet's spare height within these limits, beyond which cropping would cut its subject. */
const PRINT_HEIGHT = { min: 136, max: 222 };
/** A reading with more kana is set solid, so that the longest (14) fits beside the print. */
const LONG_READING = { minLength: 11, compactMinLength: 9, overlap: 3 };

/** The micro-season: its print, and its name and reading in vertical text. */
export function SheetSeason({ content }: { content: SheetContent }): ReactElement {
  const { date, microSeason, microSeasonPosition } = content;
  const picture = getPrintPicture(microSeason.id);
  const { widthScale, graphicScale, isCompact } = useSheetScales();
  const fontScale = useFontScale(1.2);
  const isSetSolid =
    microSeason.reading.length >= (isCompact ? LONG_READING.compactMinLength : LONG_READING.minLength);
  const kanjiSize = (microSeason.kanji.length > 3 ? 23 : 28) * Math.min(Math.max(graphicScale, 0.85), 1.12);
  return (
    <TermButton
      term={microSeason}
      date={date}
      label={`七十二候、${microSeason.reading}、${picture.description}`}
      pressedOpacity={0.88}
      style={[styles.row, isCompact && styles.compact]}
    >
      <View style={styles.printColumn}>
        <View
          style={[
            styles.printFrame,
            { minHeight: PRINT_HEIGHT.min * graphicScale, maxHeight: PRINT_HEIGHT.max * widthScale },
          ]}
        >
          <Picture picture={picture} isDecorative style={StyleSheet.absoluteFill} />
        </View>
      </View>
      <View style={styles.nameColumn}>
        <View style={[styles.name, { maxHeight: PRINT_HEIGHT.max * Math.max(widthScale, fontScale) }]}>
          <View style={styles.kanji}>
            <VerticalText text={microSeason.kanji} variant="title" size={kanjiSize} maxScale={1.1} />
            <View style={styles.seal}>
              <VerticalText
                text={microSeasonPosition}
                variant="strong"
                size={12}
                color={colors.paper}
                maxScale={1.2}
              />
            </View>
          </View>
          <VerticalText
            text={microSeason.reading}
            variant="caption"
            color={colors.textSecondary}
            maxScale={1.3}
            overlap={isSetSolid ? LONG_READING.overlap : 0}
          />
        </View>
      </View>
    </TermButton>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", paddingVertical: 12 },
  compact: { paddingVertical: 8 },
  printColumn: { flex: 1, justifyContent: "center" },
  printFrame: { flexGrow: 1, borderWidth: 1, borderColor: colors.text, backgroundColor: colors.background },
  nameColumn: { minWidth: 48, marginLeft: 12, justifyContent: "center" },
  name: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-end", gap: 5 },
  kanji: { alignItems: "center", gap: 5, marginTop: -3 },
  seal: { paddingHorizontal: 4, paddingVertical: 2, borderRadius: 2, backgroundColor: colors.accent },
});
