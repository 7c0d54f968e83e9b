import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { DiaryLineButton } from "@/diary/components/DiaryLineButton";
import { CaptionArea } from "@/sheet/components/CaptionArea";
import { DayOffsetFooter } from "@/sheet/components/DayOffsetFooter";
import { Pad } from "@/sheet/components/Pad";
import { PadScrollView } from "@/sheet/components/PadScrollView";
import { SeaScreen } from "@/sheet/components/SeaScreen";
import { Sheet } from "@/sheet/components/Sheet";
import { Toolbar, ToolbarButton } from "@/sheet/components/Toolbar";
import { dateSchema, SHEETS } from "@/storage/records";
import { useRecord } from "@/storage/useRecord";
import { closeScreen, returnToToday } from "@/ui/navigation";
import { InvalidDateScreen } from "@/ui/NoticeScreen";
import { useRouteParameter } from "@/ui/useRouteParameter";

function ArchivedSheet({ date }: { date: string }): ReactElement {
  const { status } = useRecord(SHEETS.locate(date));
  if (status === "absent") return <Redirect href={{ pathname: "/day/[date]", params: { date } }} />;
  return (
    <SeaScreen>
      <PadScrollView>
        <Pad>
          <Sheet date={date} footer={<DayOffsetFooter date={date} />} />
        </Pad>
      </PadScrollView>
      <CaptionArea>
        <DiaryLineButton date={date} />
      </CaptionArea>
      <Toolbar>
        <ToolbarButton icon="back" label="戻る" onPress={closeScreen} />
        <ToolbarButton icon="return" label="きょうに戻る" onPress={returnToToday} />
      </Toolbar>
    </SeaScreen>
  );
}

/** A torn sheet with its editable line. A date that was never torn opens read-only instead. */
export function ArchivedSheetScreen(): ReactElement {
  const date = useRouteParameter("date", dateSchema);
  return date ? <ArchivedSheet date={date} /> : <InvalidDateScreen />;
}
