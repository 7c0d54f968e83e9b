import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { computeDayAstro, parseDate } from "@/calendar";
import { getPrintPicture } from "@/content/pictures";

import { formatKanjiNumber, formatYearMonth } from "@/ui/japaneseFormat";
import { Picture } from "@/ui/Picture";
import { Text } from "@/ui/Text";
import { colors, shadows } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { listMonthDates, type ArchiveMonth } from "../archiveQueries";

const MAX_DAY_COUNT = 31;

function createDayMarksPath(dates: string[]): string {
  return dates.map((date) => `M${parseDate(date).day - 0.5} 0v1`).join("");
}

/** One month's bundle: the print of its last sheet, its sheet count, and a mark for each torn day. */
export function MonthRow({ month: { yearMonth, dates } }: { month: ArchiveMonth }): ReactElement {
  const lastDate = dates[dates.length - 1];
  const { year, month } = parseDate(lastDate);
  return (
    <Touchable
      label={`${formatYearMonth(yearMonth)}、${dates.length}枚`}
      onPress={() => router.navigate({ pathname: "/archive/[month]", params: { month: yearMonth } })}
    >
      {dates.length > 1 && <View style={styles.lowerSheet} />}
      <View style={styles.paper}>
        <Picture
          picture={getPrintPicture(computeDayAstro(lastDate).microSeasonId)}
          isDecorative
          style={styles.print}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="heading" size={24} maxScale={1.2}>
              {month}月
            </Text>
            <Text variant="label" color={colors.textSecondary} maxScale={1.3}>
              {year}
            </Text>
            <Text variant="label" color={colors.link} maxScale={1.3} style={styles.sheetCount}>
              {formatKanjiNumber(dates.length)}枚
            </Text>
          </View>
          <Svg width="100%" height={10} viewBox={`0 0 ${MAX_DAY_COUNT} 1`} preserveAspectRatio="none">
            <Path
              d={createDayMarksPath(listMonthDates(yearMonth))}
              stroke={colors.paperShade}
              strokeWidth={0.5}
            />
            <Path d={createDayMarksPath(dates)} stroke={colors.link} strokeWidth={0.5} />
          </Svg>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 10,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
  },
  lowerSheet: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
    transform: [{ translateY: 3 }, { rotate: "-0.6deg" }],
  },
  print: { width: "32%", aspectRatio: 3 / 2, borderWidth: 1, borderColor: colors.text },
  text: { flex: 1, gap: 8, paddingRight: 4 },
  sheetCount: { marginLeft: "auto" },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 7 },
});
