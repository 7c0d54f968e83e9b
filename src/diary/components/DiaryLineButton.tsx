import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/services/TodayContext";
import { useSeaPalette } from "@/sheet/seaPalette";
import { DIARY_LINES } from "@/storage/records";
import { isUnreadable, useRecord } from "@/storage/useRecord";
import { DottedRule } from "@/ui/DottedRule";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { UNREADABLE_LINE_MESSAGE } from "../diaryText";

/** The dotted line under the sheet, which shows the day's line and opens the editor. */
export function DiaryLineButton({ date }: { date: string }): ReactElement {
  const palette = useSeaPalette();
  const line = useRecord(DIARY_LINES.locate(date));
  const title = date === useToday() ? "きょうのひとこと" : "この日のひとこと";
  const text = isUnreadable(line) ? UNREADABLE_LINE_MESSAGE : line.value?.text;
  return (
    <Touchable
      label={text ? `${title}、${text}` : `${title}を書く`}
      onPress={() => router.navigate({ pathname: "/line/[date]", params: { date } })}
      style={styles.button}
    >
      <View style={styles.row}>
        <Text
          variant="handwriting"
          color={line.value ? palette.text : palette.textSecondary}
          style={styles.text}
        >
          {text ?? title}
        </Text>
        <Icon name="edit" color={palette.text} />
      </View>
      <DottedRule color={palette.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "flex-end" },
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 4, paddingBottom: 5 },
  text: { flex: 1 },
});
