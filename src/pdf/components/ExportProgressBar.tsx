import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import type { ExportProgress } from "../exportPdf";

const STEP_LABELS: Record<ExportProgress["step"], string> = {
  preparing: "紙をそろえています",
  rendering: "綴じています",
  sharing: "保存先をえらんでください",
};

/** The share of the bar that preparing fills. Rendering takes the rest, and reports no progress. */
const PREPARED_PERCENT = 70;

function computePercent(progress: ExportProgress): number {
  if (progress.step === "preparing") return Math.round(progress.fraction * PREPARED_PERCENT);
  return progress.step === "rendering" ? PREPARED_PERCENT : 100;
}

export function ExportProgressBar({ progress }: { progress: ExportProgress }): ReactElement {
  const label = STEP_LABELS[progress.step];
  const percent = computePercent(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.row}>
        <Text variant="strong" maxScale={1.5} style={styles.label}>
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={colors.link} animating={progress.step !== "sharing"} />
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="label" color={colors.textSecondary} maxScale={1.5}>
        枚数が多いと、少し時間がかかります。
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center", gap: 10, minHeight: 122 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  label: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.separator, overflow: "hidden" },
  fill: { height: "100%", backgroundColor: colors.link },
});
