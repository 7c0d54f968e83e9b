import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { computeRiseSetTimes } from "@/calendar";
import { useToday } from "@/services/TodayContext";
import { MS_PER_MINUTE, useClockValue } from "@/services/useClockValue";
import { useCity } from "@/settings/hooks/useSettings";
import { useAmbientLoop } from "@/settings/hooks/useSound";
import { Gradient } from "@/ui/Gradient";
import { Text } from "@/ui/Text";
import { colors, MAX_CONTENT_WIDTH } from "@/ui/theme";
import { describeSky } from "../skyDescription";
import { SKY_PALETTES } from "../skyPalette";
import { computeSkyState } from "../skyState";
import { computeStarChart } from "../starChart";
import { Dome } from "./Dome";
import { RiseSetTable } from "./RiseSetTable";
import { Sea } from "./Sea";

const MIN_DOME_SIZE = 200;
/** The sea takes a share of the height that a screen has beyond the shortest one. */
const SEA_HEIGHT = { min: 34, share: 0.3, shortestScreen: 568 };

/** The sky now in the chosen city: the dome, the sea and the day's times. It has no background of its own. */
export function SkyView({ headerAction }: { headerAction?: ReactNode }): ReactElement {
  const city = useCity();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const instantMs = useClockValue((nowMs) => Math.floor(nowMs / MS_PER_MINUTE) * MS_PER_MINUTE);
  useAmbientLoop();

  const sky = computeSkyState(instantMs, city);
  const starChart = sky.period === "night" ? computeStarChart(instantMs, city) : null;
  const palette = SKY_PALETTES[sky.period];
  const figureNames = starChart?.figures.map(({ name }) => `、${name}`).join("") ?? "";

  return (
    <View style={[styles.view, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>
        <Text
          variant="strong"
          size={18}
          role="heading"
          color={palette.text}
          maxScale={1.3}
          style={styles.title}
        >
          {city.nameJa}のいまの空
        </Text>
        {headerAction}
      </View>
      <View accessible role="img" aria-label={`空の図${figureNames}`} style={[styles.column, styles.dome]}>
        <View style={StyleSheet.absoluteFill}>
          <Dome sky={sky} starChart={starChart} />
        </View>
      </View>
      <View style={{ paddingBottom: insets.bottom + height * 0.025 }}>
        <Gradient stops={palette.sea} />
        <Sea
          sky={sky}
          height={SEA_HEIGHT.min + Math.max(height - SEA_HEIGHT.shortestScreen, 0) * SEA_HEIGHT.share}
        />
        <View style={[styles.column, styles.facts, { gap: height * 0.022 }]}>
          <RiseSetTable times={computeRiseSetTimes(today, city)} />
          <Text color={colors.textOnDark} maxScale={1.4} isCentered>
            {describeSky(sky)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 20,
  },
  title: { letterSpacing: 2 },
  dome: { flexGrow: 1, minHeight: MIN_DOME_SIZE, marginBottom: 6 },
  facts: { paddingTop: 10, paddingHorizontal: 8 },
});
