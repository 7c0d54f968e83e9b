import type { ReactElement } from "react";
import { countDaysBetween } from "@/calendar";
import { useToday } from "@/services/TodayContext";
import { formatCount } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";

function formatDayOffset(dayCount: number): string {
  if (dayCount === 0) return "きょうの暦";
  if (dayCount === 1) return "あしたの暦";
  if (dayCount === -1) return "きのうの暦";
  return `${formatCount(Math.abs(dayCount))}日${dayCount < 0 ? "前" : "後"}の暦`;
}

/** Says how far the sheet is from today, so that another day is never taken for today. */
export function DayOffsetFooter({ date }: { date: string }): ReactElement {
  return (
    <Text size={14} color={colors.textSecondary} isCentered style={{ letterSpacing: 1 }}>
      {formatDayOffset(countDaysBetween(useToday(), date))}
    </Text>
  );
}
