import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "@/ui/FontScaleContext";
import { formatFullDate } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors, shadows } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { MAX_MONTH_COUNT, type RangeCheck } from "../monthRange";
import { BookCover } from "./BookCover";

const RANGE_ERROR_MESSAGES = {
  empty: { title: "この期間には綴じる紙がありません", detail: "ほかの月をえらんでください。" },
  reversed: { title: "月の順が逆です", detail: "おわりの月を見直してください。" },
  tooLong: {
    title: `一度に綴じられるのは${MAX_MONTH_COUNT}か月までです`,
    detail: "期間を分けて綴じてください。",
  },
};

/** Eleven characters, at which both long titles wrap between phrases. */
const ERROR_TITLE_WIDTH = 166;
const MAX_TEXT_SCALE = 1.5;

function describeRange(check: RangeCheck): { title: string; detail: string } {
  if (check.status !== "valid") return RANGE_ERROR_MESSAGES[check.status];
  const { dates } = check;
  const [first, last] = [dates[0], dates[dates.length - 1]].map(formatFullDate);
  return { title: `${dates.length}枚`, detail: dates.length === 1 ? first : `${first}から\n${last}まで` };
}

/** The sheet count of the chosen range, or why it cannot be exported. */
export function RangeSummary({ check }: { check: RangeCheck }): ReactElement {
  const { title, detail } = describeRange(check);
  const maxWidth = ERROR_TITLE_WIDTH * useFontScale(MAX_TEXT_SCALE);
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      <BookCover firstDate={check.dates?.[0]} />
      <View style={styles.text}>
        {check.status === "valid" ? (
          <Text variant="title">{title}</Text>
        ) : (
          <Text
            role="alert"
            variant="strong"
            color={colors.accent}
            maxScale={MAX_TEXT_SCALE}
            style={{ maxWidth }}
          >
            {title}
          </Text>
        )}
        <Text variant="label" color={colors.textSecondary} maxScale={MAX_TEXT_SCALE}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 18,
    padding: 14,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
  },
  text: { flex: 1, gap: 2 },
});
