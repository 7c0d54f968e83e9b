import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { colors } from "./theme";

export function ScreenTitle({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {detail && (
        <Text size={14} color={colors.textSecondary} maxScale={1.5}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 14, paddingBottom: 10 },
});
