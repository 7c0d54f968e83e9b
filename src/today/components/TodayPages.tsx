import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardSlot } from "@/cards/components/CardSlot";
import { useToday } from "@/services/TodayContext";
import { useSettings } from "@/settings/hooks/useSettings";
import { DayOffsetFooter } from "@/sheet/components/DayOffsetFooter";
import { Sheet } from "@/sheet/components/Sheet";
import type { TearOff } from "../hooks/useTearOff";
import { TearablePage } from "./TearablePage";

interface TodayPagesProps {
  tearOff: TearOff;
  isSwipeEnabled: boolean;
  /** The date that the top page shows while the moon is turned away from its own. */
  scrubbedDate: string | null;
  onScrub: (date: string) => void;
}

/** Today's page and the untorn one on it. Keys are dates, so that today's page stays mounted through a tear. */
export function TodayPages({
  tearOff,
  isSwipeEnabled,
  scrubbedDate,
  onScrub,
}: TodayPagesProps): ReactElement {
  const today = useToday();
  const { showCard } = useSettings();
  const { coveringDate, isDetaching, tear, finishDetaching } = tearOff;
  const pageDates = coveringDate === null ? [today] : [today, coveringDate];
  const restingPhase = scrubbedDate === null ? "waiting" : "flat";
  const coveringPhase = isDetaching ? "detaching" : restingPhase;

  function renderSheet(pageDate: string, isOnTop: boolean): ReactNode {
    const isBrowsing = isOnTop && scrubbedDate !== null;
    const date = isBrowsing ? scrubbedDate : pageDate;
    const isLive = pageDate === today && !isBrowsing;
    const footer = isLive ? showCard && <CardSlot date={today} /> : <DayOffsetFooter date={date} />;
    return <Sheet date={date} onDateChange={isOnTop ? onScrub : undefined} footer={footer} />;
  }

  return (
    <View style={styles.pages}>
      {pageDates.map((pageDate) => {
        const isCovering = pageDate === coveringDate;
        const isCovered = !isCovering && coveringDate !== null;
        return (
          <TearablePage
            key={pageDate}
            phase={isCovering ? coveringPhase : "flat"}
            isCovering={isCovering}
            isCovered={isCovered}
            isSwipeEnabled={isSwipeEnabled}
            onTear={tear}
            onDetached={finishDetaching}
          >
            {renderSheet(pageDate, !isCovered)}
          </TearablePage>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flexGrow: 1, flexDirection: "row" } });
