import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useToday } from "@/services/TodayContext";
import { Pad } from "@/sheet/components/Pad";
import { PadScrollView } from "@/sheet/components/PadScrollView";
import { PinnedAction } from "@/sheet/components/PinnedAction";
import { Toolbar, ToolbarButton } from "@/sheet/components/Toolbar";
import { useScrubbedDate } from "../hooks/useScrubbedDate";
import { useTearOff } from "../hooks/useTearOff";
import { TodayCaptions } from "./TodayCaptions";
import { TodayError } from "./TodayError";
import { TodayPages } from "./TodayPages";

export function TodayContent({ skyGesture }: { skyGesture: PanGesture }): ReactElement {
  const today = useToday();
  const tearOff = useTearOff();
  const [isEndVisible, setIsEndVisible] = useState(true);
  const [scrubbedDate, setScrubbedDate] = useScrubbedDate();

  const topDate = tearOff.coveringDate ?? today;
  const isBrowsing = scrubbedDate !== null;
  const isUntorn = tearOff.coveringDate !== null && !tearOff.isDetaching;

  return (
    <>
      <TodayError hasSaveFailed={tearOff.hasFailed} onRetry={tearOff.retry} />
      <PadScrollView onEndVisibilityChange={setIsEndVisible}>
        <GestureDetector gesture={skyGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.pad}>
            <Pad>
              <TodayPages
                tearOff={tearOff}
                // Until the bottom edge of the paper is in view, an upward swipe scrolls.
                isSwipeEnabled={isEndVisible && isUntorn && !isBrowsing}
                scrubbedDate={scrubbedDate}
                onScrub={(date) => setScrubbedDate(date === topDate ? null : date)}
              />
            </Pad>
          </View>
        </GestureDetector>
        {!isBrowsing && !isUntorn && <TodayCaptions />}
      </PadScrollView>
      {isBrowsing && (
        <PinnedAction icon="return" label="きょうに戻る" onPress={() => setScrubbedDate(null)} />
      )}
      {!isBrowsing && isUntorn && (
        <PinnedAction icon="swipeUp" label="上へめくって、きょうへ" onPress={tearOff.tear} />
      )}
      <Toolbar>
        <ToolbarButton icon="archive" label="紙の束" onPress={() => router.navigate("/archive")} />
        <ToolbarButton icon="sky" label="いまの空" onPress={() => router.navigate("/sky")} />
        <ToolbarButton icon="settings" label="設定" onPress={() => router.navigate("/settings")} />
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({ pad: { flexGrow: 1 } });
