import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gradient } from "@/ui/Gradient";
import { Text } from "@/ui/Text";
import { colors, shadows } from "@/ui/theme";
import { SHEET_CAPTIONS } from "../sheetContent";
import { PAD_BOTTOM_MARGIN, PAD_MARGIN } from "../sheetLayout";
import { TornEdge } from "./TornEdge";

const BINDING_STOPS = [
  [0, "#3A6993"],
  [1, "#254B73"],
] as const;

/** The binding and the block of paper that the sheets in `children` lie on. */
export function Pad({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.pad}>
      <View aria-hidden style={styles.binding}>
        <View style={styles.bindingFace}>
          <Gradient stops={BINDING_STOPS} />
          <View style={styles.rivet} />
          <Text variant="caption" color={colors.textOnDark} maxScale={1} style={styles.title}>
            {SHEET_CAPTIONS.title}
          </Text>
          <View style={styles.rivet} />
        </View>
      </View>
      <View style={styles.block}>
        <View style={[styles.lowerEdge, styles.lowestEdge]} />
        <View style={styles.lowerEdge} />
        <View style={styles.stub}>
          <TornEdge side="stub" />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, marginHorizontal: PAD_MARGIN, marginTop: 6, marginBottom: PAD_BOTTOM_MARGIN },
  binding: { zIndex: 1, marginHorizontal: -4, boxShadow: "0 2px 4px rgba(6, 16, 32, 0.3)", borderRadius: 4 },
  bindingFace: {
    height: 27,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: "11%",
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    overflow: "hidden",
  },
  title: { letterSpacing: 6, paddingLeft: 6 },
  rivet: {
    width: 8,
    height: 8,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.marker,
    backgroundColor: colors.moonLit,
  },
  block: { flexGrow: 1, backgroundColor: colors.paper, boxShadow: shadows.large },
  stub: { position: "absolute", top: 0, left: 0, right: 0 },
  lowerEdge: {
    position: "absolute",
    left: 1,
    right: 1,
    bottom: -3,
    height: 3,
    backgroundColor: colors.paperShade,
  },
  lowestEdge: { left: 3, right: 3, bottom: -6, backgroundColor: colors.separator },
});
