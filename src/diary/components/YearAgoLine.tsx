import type { ReactElement } from "react";
import { getYearAgoDate } from "@/calendar";
import { useToday } from "@/services/TodayContext";
import { CaptionRow } from "@/sheet/components/CaptionRow";
import { useSeaPalette } from "@/sheet/seaPalette";
import { DIARY_LINES } from "@/storage/records";
import { useRecord } from "@/storage/useRecord";
import { Text } from "@/ui/Text";

export function YearAgoLine(): ReactElement | null {
  const palette = useSeaPalette();
  const { value: line } = useRecord(DIARY_LINES.locate(getYearAgoDate(useToday())));
  if (!line) return null;
  return (
    <CaptionRow caption="一年前のきょう" valueText={line.text}>
      <Text variant="handwriting" size={15} color={palette.text} style={{ flexShrink: 1 }}>
        {line.text}
      </Text>
    </CaptionRow>
  );
}
