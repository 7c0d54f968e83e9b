import type { ReactElement } from "react";
import { DiaryLineButton } from "@/diary/components/DiaryLineButton";
import { YearAgoLine } from "@/diary/components/YearAgoLine";
import { useToday } from "@/services/TodayContext";
import { CaptionArea } from "@/sheet/components/CaptionArea";
import { TomorrowStrip } from "./TomorrowStrip";
import { UsageHint } from "./UsageHint";

export function TodayCaptions(): ReactElement {
  const today = useToday();
  return (
    <CaptionArea>
      <DiaryLineButton date={today} />
      <YearAgoLine />
      <TomorrowStrip />
      <UsageHint />
    </CaptionArea>
  );
}
