import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { countDaysBetween } from "@/calendar";
import { useToday } from "@/services/TodayContext";
import { useSettings } from "@/settings/hooks/useSettings";
import { useSeaPalette } from "@/sheet/seaPalette";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { USAGE_HINTS } from "../usageHints";

/** One hint a day for a new user's first days. A tap shows the next one. */
export function UsageHint(): ReactElement | null {
  const today = useToday();
  const { firstTornDate } = useSettings();
  const { textSecondary } = useSeaPalette();
  const [tapCount, setTapCount] = useState(0);
  const dayCount = countDaysBetween(firstTornDate ?? today, today);
  if (dayCount < 0 || dayCount >= USAGE_HINTS.length) return null;

  const hint = USAGE_HINTS[(dayCount + tapCount) % USAGE_HINTS.length];
  return (
    <Touchable
      label={`つかいかた、${hint}`}
      accessibilityHint="次のつかいかたを表示します"
      onPress={() => setTapCount(tapCount + 1)}
      style={styles.hint}
    >
      <Text variant="label" color={textSecondary} style={styles.text}>
        {hint}
      </Text>
      <Icon name="forward" color={textSecondary} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: "row", alignItems: "center", marginVertical: -2 },
  text: { flex: 1 },
});
