import type { ReactElement } from "react";
import { addDays, formatJapanTime, MAX_DATE } from "@/calendar";
import { Moon } from "@/moon/components/Moon";
import { useToday } from "@/services/TodayContext";
import { useClockValue } from "@/services/useClockValue";
import { CaptionRow } from "@/sheet/components/CaptionRow";
import { useSeaPalette } from "@/sheet/seaPalette";
import { buildSheetContent } from "@/sheet/sheetContent";
import { Text } from "@/ui/Text";

const START_TIME = "18:00";

/** Tomorrow's tide and moon, from 18:00 Japan time. */
export function TomorrowStrip(): ReactElement | null {
  const today = useToday();
  const palette = useSeaPalette();
  const isEvening = useClockValue((instantMs) => formatJapanTime(instantMs) >= START_TIME);
  if (!isEvening || today === MAX_DATE) return null;

  const { tide, phaseAngle, moonName, moonAgeLabel } = buildSheetContent(addDays(today, 1));
  return (
    <CaptionRow caption="あしたの海" valueText={`${tide.reading}、${moonName.reading}、${moonAgeLabel}`}>
      <Moon phaseAngle={phaseAngle} size={20} outlineColor={palette.textSecondary} />
      <Text variant="strong" size={16} color={palette.text}>
        {tide.kanji}
      </Text>
      <Text variant="label" color={palette.textSecondary}>
        {moonAgeLabel}
      </Text>
    </CaptionRow>
  );
}
