import { useState, type ReactElement } from "react";
import { CaptionArea } from "@/sheet/components/CaptionArea";
import { DayOffsetFooter } from "@/sheet/components/DayOffsetFooter";
import { Pad } from "@/sheet/components/Pad";
import { PadScrollView } from "@/sheet/components/PadScrollView";

import { SeaScreen } from "@/sheet/components/SeaScreen";
import { Sheet } from "@/sheet/components/Sheet";
import { Toolbar, ToolbarButton } from "@/sheet/components/Toolbar";
import { dateSchema } from "@/storage/records";
import { closeScreen, returnToToday } from "@/ui/navigation";
import { InvalidDateScreen } from "@/ui/NoticeScreen";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { openDatePicker } from "../openDatePicker";

function DaySheet({ initialDate }: { initialDate: string }): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <SeaScreen>
      <PadScrollView>
        <Pad>
          <Sheet date={date} onDateChange={setDate} footer={<DayOffsetFooter date={date} />} />
        </Pad>
      </PadScrollView>
      <CaptionArea action={{ icon: "return", label: "きょうに戻る", onPress: returnToToday }} />
      <Toolbar>
        <ToolbarButton icon="back" label="戻る" onPress={closeScreen} />
        <ToolbarButton icon="calendar" label="ほかの日" onPress={() => openDatePicker(date)} />
      </Toolbar>
    </SeaScreen>
  );
}

/** The read-only sheet of any supported date. */
export function DayScreen(): ReactElement {
  const date = useRouteParameter("date", dateSchema);
  return date ? <DaySheet key={date} initialDate={date} /> : <InvalidDateScreen />;
}
