import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useSeaPalette } from "../seaPalette";
import { PAD_MARGIN } from "../sheetLayout";

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactElement {
  const { text } = useSeaPalette();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={text} />
      <Text variant="strong" color={text} maxScale={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The row of `ToolbarButton`s that stays above the home bar. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.toolbar, { paddingBottom: Math.max(bottom, 4) }]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: PAD_MARGIN + 8 },
  button: { flexDirection: "row", alignItems: "center", gap: 7 },
});
