import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RiseSetTimes } from "@/calendar";
import { useIsLargeText } from "@/ui/FontScaleContext";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";

const EVENTS = [
  ["sunrise", "日の出"],
  ["sunset", "日の入り"],
  ["moonrise", "月の出"],
  ["moonset", "月の入り"],
] as const;

export function RiseSetTable({ times }: { times: RiseSetTimes }): ReactElement {
  const columnCount = useIsLargeText() ? 2 : EVENTS.length;
  return (
    <View style={styles.table}>
      {EVENTS.map(([event, name], index) => (
        <View
          key={event}
          accessible

          aria-label={`${name}、${times[event] ?? "きょうはありません"}`}
          style={[
            styles.cell,
            { width: `${100 / columnCount}%` },
            index % columnCount > 0 && styles.separated,
          ]}
        >
          <Text variant="label" color={colors.textOnDarkSecondary} maxScale={1.5}>
            {name}
          </Text>
          <Text
            size={24}
            lineHeightRatio={1.45}
            color={colors.textOnDark}
            maxScale={columnCount === 2 ? 1.3 : 1}
          >
            {times[event] ?? "—"}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: "row", flexWrap: "wrap", rowGap: 8 },
  cell: { alignItems: "center" },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.separatorOnDark },
});
