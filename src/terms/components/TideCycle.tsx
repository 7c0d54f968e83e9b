import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getTideName } from "@/calendar";
import type { Term } from "@/content/terms";
import { Moon } from "@/moon/components/Moon";
import { colors } from "@/ui/theme";

const LUNAR_DAYS = Array.from({ length: 30 }, (_, index) => index + 1);
const MOON_PHASE_ANGLES = [0, 90, 180, 270, 360];
const BAR_HEIGHT = { mean: 52, amplitude: 24 };

/** A schematic tidal range, which peaks twice a lunar month, just after the new and the full moon. */
function computeBarHeight(lunarDay: number): number {
  return BAR_HEIGHT.mean + BAR_HEIGHT.amplitude * Math.cos(((lunarDay - 1) / 15) * 2 * Math.PI);
}

/** One lunar month as a bar per day, with the days of `tide` picked out. */
export function TideCycle({ tide }: { tide: Term }): ReactElement {
  const tideDays = LUNAR_DAYS.filter((lunarDay) => getTideName(lunarDay) === tide.kanji);
  return (
    <View
      accessible
      role="img"
      aria-label={`旧暦の${tideDays.join("、")}日が${tide.reading}です`}
      style={styles.panel}
    >
      <View style={styles.row}>
        {MOON_PHASE_ANGLES.map((phaseAngle) => (
          <Moon
            key={phaseAngle}
            phaseAngle={phaseAngle}
            size={16}
            outlineColor={colors.textOnDarkSecondary}
          />
        ))}
      </View>
      <View style={[styles.row, styles.bars]}>
        {LUNAR_DAYS.map((lunarDay) => (
          <View
            key={lunarDay}
            style={[
              styles.bar,
              { height: computeBarHeight(lunarDay) },
              tideDays.includes(lunarDay) && styles.tideBar,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: 132, justifyContent: "space-between", padding: 14, backgroundColor: colors.binding },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  bars: { paddingHorizontal: 6 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.separatorOnDark },
  tideBar: { backgroundColor: colors.moonLit },
});
