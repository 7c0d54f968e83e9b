import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { computeDayAstro } from "@/calendar";
import { getPrintPicture } from "@/content/pictures";
import { Picture } from "@/ui/Picture";
import { colors } from "@/ui/theme";

const SIZE = { width: 82, height: 112 };
/** The thread of a four-hole stab binding. */
const THREAD_PATH = "M11 0v112M0 14h11M0 42h11M0 70h11M0 98h11";

/** A stitched book with the print of `firstDate` on its cover, or a blank one without a date. */
export function BookCover({ firstDate }: { firstDate?: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, !firstDate && styles.blankCover]}>
      <Svg {...SIZE}>
        <Path d={THREAD_PATH} fill="none" stroke={colors.paper} strokeWidth={1} />
      </Svg>
      <View style={styles.label}>
        {firstDate && (
          <Picture
            picture={getPrintPicture(computeDayAstro(firstDate).microSeasonId)}
            isDecorative
            style={styles.print}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...SIZE,
    backgroundColor: colors.binding,
    boxShadow: `2px 2px 0 ${colors.paperShade}, 3px 3px 0 ${colors.separator}`,
  },
  blankCover: { backgroundColor: colors.separator },
  label: {
    position: "absolute",
    top: 18,
    left: 18,
    width: 57,
    height: 46,
    padding: 2,
    backgroundColor: colors.paper,
  },
  print: { flex: 1 },
});
