import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { DiaryLineButton } from "@/diary/components/DiaryLineButton";
import { YearAgoLine } from "@/diary/components/YearAgoLine";
import { useToday } from "@/services/TodayContext";
import { CaptionArea, type CaptionAction } from "@/sheet/components/CaptionArea";
import { Pad } from "@/sheet/components/Pad";
import { PadScrollView } from "@/sheet/components/PadScrollView";
import { Toolbar, ToolbarButton } from "@/sheet/components/Toolbar";
import { useScrubbedDate } from "../hooks/useScrubbedDate";
import { useTearOff } from "../hooks/useTearOff";
import { TodayError } from "./TodayError";
import { TodayPages } from "./TodayPages";
import { TomorrowStrip } from "./TomorrowStrip";
import { UsageHint } from "./UsageHint";

/** While more of the pad than its foot lies below the viewport, an upward swipe scrolls and does not tear. */
const MAX_TEARABLE_REMAINDER = 80;

export function TodayContent({ skyGesture }: { skyGesture: PanGesture }): ReactElement {
  const today = useToday();
  const tearOff = useTearOff();
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [scrubbedDate, setScrubbedDate] = useScrubbedDate(tearOff.coveringDate ?? today);
  const isCovered = tearOff.coveringDate !== null;

  function getAction(): CaptionAction | undefined {
    if (scrubbedDate !== null) {
      const label = isCovered ? "もとの紙に戻る" : "きょうに戻る";
      return { icon: "return", label, onPress: () => setScrubbedDate(null) };
    }
    return isCovered
      ? { icon: "swipeUp", label: "上へめくって、きょうへ", onPress: tearOff.tear }
      : undefined;
  }

  return (
    <>
      <TodayError hasSaveFailed={tearOff.hasFailed} onRetry={tearOff.retry} />
      <PadScrollView onRemainderChange={(remainder) => setIsNearEnd(remainder <= MAX_TEARABLE_REMAINDER)}>
        <GestureDetector gesture={skyGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.pad}>
            <Pad>
              <TodayPages
                tearOff={tearOff}
                isSwipeEnabled={isNearEnd}
                scrubbedDate={scrubbedDate}
                onScrub={setScrubbedDate}
              />
            </Pad>
          </View>
        </GestureDetector>
      </PadScrollView>
      <CaptionArea action={getAction()}>
        <DiaryLineButton date={today} />
        <TomorrowStrip />
        <YearAgoLine />
        <UsageHint />
      </CaptionArea>
      <Toolbar>
        <ToolbarButton icon="archive" label="紙の束" onPress={() => router.navigate("/archive")} />
        <ToolbarButton icon="sky" label="いまの空" onPress={() => router.navigate("/sky")} />
        <ToolbarButton icon="settings" label="設定" onPress={() => router.navigate("/settings")} />
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({ pad: { flexGrow: 1 } });
