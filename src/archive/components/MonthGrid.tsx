import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getWeekdayIndex, parseDate } from "@/calendar";
import { Moon } from "@/moon/components/Moon";
import { buildSheetContent, getWeekdayColorRole } from "@/sheet/sheetContent";
import { formatMonthDay, WEEKDAY_NAMES } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors, dayColors, MIN_TOUCH_SIZE, SCREEN_PADDING, shadows } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { listMonthDates, type ArchiveDay } from "../archiveQueries";
import { openArchivedSheet } from "../openArchivedSheet";

const MAX_CELL_TEXT_SCALE = 1.3;
/** Indexed by day, so that the sheets look laid down one by one. */
const TILTS = ["-1.4deg", "0.8deg", "0deg", "1.5deg", "-0.6deg"];

function TornDayCell({ day: { date, line } }: { day: ArchiveDay }): ReactElement {
  const { day, weekdayLabel, colorRole, phaseAngle } = buildSheetContent(date);
  return (
    <Touchable
      label={[formatMonthDay(date), weekdayLabel, line.value && "ひとことあり"].filter(Boolean).join("、")}
      onPress={() => openArchivedSheet(date)}
      style={styles.cell}
    >
      <View style={[styles.paper, { transform: [{ rotate: TILTS[day % TILTS.length] }] }]}>
        <Text variant="strong" size={17} color={dayColors[colorRole]} maxScale={MAX_CELL_TEXT_SCALE}>
          {day}
        </Text>
        <Moon phaseAngle={phaseAngle} size={16} />
        {line.value && <View style={styles.lineMarker} />}
      </View>
    </Touchable>
  );
}

export function MonthGrid({ yearMonth, days }: { yearMonth: string; days: ArchiveDay[] }): ReactElement {
  const dates = listMonthDates(yearMonth);
  // The grid reaches into the page's padding as far as its cells need to be full touch targets.
  const pageWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const overhang = Math.max((WEEKDAY_NAMES.length * MIN_TOUCH_SIZE - pageWidth) / 2, 6);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return (
    <View style={[styles.grid, { marginHorizontal: -overhang }]}>
      {WEEKDAY_NAMES.map((name, index) => (
        <View key={name} aria-hidden style={styles.heading}>
          <Text
            variant="label"
            color={dayColors[getWeekdayColorRole(index)]}
            maxScale={MAX_CELL_TEXT_SCALE}
            isCentered
          >
            {name}
          </Text>
        </View>
      ))}
      {WEEKDAY_NAMES.slice(0, getWeekdayIndex(dates[0])).map((name) => (
        <View key={`blank-${name}`} style={styles.cell} />
      ))}
      {dates.map((date) => {
        const day = daysByDate.get(date);
        if (day) return <TornDayCell key={date} day={day} />;
        return (
          <View key={date} aria-hidden style={[styles.cell, styles.gap]}>
            <Text size={14} color={colors.textSecondary} maxScale={MAX_CELL_TEXT_SCALE} isCentered>
              {parseDate(date).day}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Slightly under a seventh, so that rounding never wraps a week. */
const CELL_WIDTH = "14.28%";

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  heading: { width: CELL_WIDTH, paddingBottom: 4 },
  cell: { width: CELL_WIDTH, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  gap: { paddingTop: 8, paddingBottom: 12 },
  paper: {
    flexGrow: 1,
    alignItems: "center",
    paddingTop: 3,
    paddingBottom: 8,
    backgroundColor: colors.paper,
    boxShadow: shadows.small,
  },
  lineMarker: {
    position: "absolute",
    top: 4,
    right: 4,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.marker,
  },
});
