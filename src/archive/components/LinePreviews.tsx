import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { UNREADABLE_LINE_MESSAGE } from "@/diary/diaryText";
import { Moon } from "@/moon/components/Moon";
import { buildSheetContent } from "@/sheet/sheetContent";
import { DottedRule } from "@/ui/DottedRule";
import { formatMonthDay } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { ArchiveDay } from "../archiveQueries";
import { openArchivedSheet } from "../openArchivedSheet";

function LinePreview({ day: { date, line } }: { day: ArchiveDay }): ReactElement {
  const { day, phaseAngle } = buildSheetContent(date);
  const text = line.value?.text ?? UNREADABLE_LINE_MESSAGE;
  return (
    <Touchable label={`${formatMonthDay(date)}のひとこと、${text}`} onPress={() => openArchivedSheet(date)}>
      <View style={styles.row}>
        <Text variant="strong" size={17} maxScale={1.2} style={styles.day}>
          {day}
        </Text>
        <Moon phaseAngle={phaseAngle} size={17} />
        <Text variant="handwriting" color={line.value ? colors.text : colors.accent} style={styles.text}>
          {text}
        </Text>
      </View>
      <DottedRule color={colors.separator} />
    </Touchable>
  );
}

/** The month's lines, newest first. */
export function LinePreviews({ days }: { days: ArchiveDay[] }): ReactElement {
  const daysWithLine = days.filter(({ line }) => line.status !== "absent").reverse();
  return (
    <View style={styles.list}>
      {daysWithLine.map((day) => (
        <LinePreview key={day.date} day={day} />
      ))}
      {daysWithLine.length === 0 && (
        <Text color={colors.textSecondary} isCentered style={styles.emptyMessage}>
          {"この月のひとことは、まだありません。\n紙をひらくと、書き足せます。"}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  day: { minWidth: 26, textAlign: "right" },
  text: { flex: 1 },
  emptyMessage: { marginTop: 24 },
});
