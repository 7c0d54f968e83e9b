import { countDaysBetween } from "@/calendar";
import { buildSheetContent, SHEET_CAPTIONS, type SheetContent } from "@/sheet/sheetContent";

export const FIELD_SEPARATOR = "\t";

/** Uses the kana readings, because screen readers misread or skip the rare kanji. */
function formatAccessibilityLabel(content: SheetContent): string {
  return [
    `${content.month}月${content.day}日 ${content.weekdayLabel}`,
    content.holidayName,
    content.moonName.reading,
    content.tide.reading,
    content.microSeason.reading,
  ]
    .filter((part) => part !== null)
    .join("、");
}

/**
 * Returns the snapshot line for `date`. `WidgetDay.swift` and `WidgetDay.kt` read the fields by index.
 * The key is a day count since 1970-01-01, so that native code needs no calendar or locale to find it.
 */
export function formatSnapshotRow(date: string): string {
  const content = buildSheetContent(date);
  const fields = [
    countDaysBetween("1970-01-01", date),
    `${content.month}月`,
    content.day,
    content.weekdayLabel,
    `${content.month}月${content.day}日 ${content.weekdayLabel.charAt(0)}`,
    content.colorRole,
    content.phaseAngle.toFixed(1),
    content.tide.kanji,
    content.microSeason.kanji,
    `${SHEET_CAPTIONS.lunisolar} ${content.lunisolarLabel}`,
    content.solarTerm.kanji,
    content.moonName.kanji,
    content.moonName.reading,
    content.moonAgeLabel,
    formatAccessibilityLabel(content),
    content.note ?? "",
  ];
  return `${fields.join(FIELD_SEPARATOR)}\n`;
}
