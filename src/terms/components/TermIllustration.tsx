import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getPrintPicture } from "@/content/pictures";
import type { Term } from "@/content/terms";
import { Moon } from "@/moon/components/Moon";
import { Gradient } from "@/ui/Gradient";
import { Picture } from "@/ui/Picture";
import { colors } from "@/ui/theme";
import { WavePattern } from "@/ui/WavePattern";
import { getMoonNamePhaseAngle, listMicroSeasonIds } from "../termLabels";
import { TideCycle } from "./TideCycle";

const NIGHT_STOPS = [
  [0, colors.night],
  [1, colors.link],
] as const;

/** One lunar month, from the new moon. */
const LUNATION_PHASE_ANGLES = [0, 60, 120, 180, 240, 300];

function NightPanel({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <View style={styles.nightPanel}>
      <Gradient stops={NIGHT_STOPS} />
      <WavePattern color={colors.paper} opacity={0.18} />
      {children}
    </View>
  );
}

/** The picture at the head of a term card. */
export function TermIllustration({ term }: { term: Term }): ReactElement {
  switch (term.kind) {
    case "microSeason":
      return <Picture picture={getPrintPicture(term.id)} style={[styles.frame, styles.print]} />;
    case "solarTerm":
      return (
        <View style={styles.triptych}>
          {listMicroSeasonIds(term.id).map((id) => (
            <Picture key={id} picture={getPrintPicture(id)} style={[styles.frame, styles.triptychPanel]} />
          ))}
        </View>
      );
    case "tide":
      return <TideCycle tide={term} />;
    case "moonName":
      return (
        <NightPanel>
          <Moon phaseAngle={getMoonNamePhaseAngle(term.id)} size={88} outlineColor={colors.separatorOnDark} />
        </NightPanel>
      );
    case "lunarMonth":
      return (
        <NightPanel>
          {LUNATION_PHASE_ANGLES.map((phaseAngle) => (
            <Moon key={phaseAngle} phaseAngle={phaseAngle} size={30} outlineColor={colors.separatorOnDark} />
          ))}
        </NightPanel>
      );
  }
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.text, backgroundColor: colors.background },
  print: { width: "100%", aspectRatio: 3 / 2 },
  triptych: { flexDirection: "row", gap: 5 },
  triptychPanel: { flex: 1, aspectRatio: 1 },
  nightPanel: {
    height: 132,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    overflow: "hidden",
  },
});
