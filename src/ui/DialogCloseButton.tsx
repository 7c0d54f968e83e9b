import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { closeScreen } from "./navigation";
import { Text } from "./Text";
import { colors } from "./theme";
import { Touchable } from "./Touchable";

export function DialogCloseButton({ color = colors.link }: { color?: string }): ReactElement {
  return (
    <Touchable label="閉じる" onPress={closeScreen} style={styles.button}>
      <Icon name="close" color={color} size={16} />
      <Text size={15} color={color} maxScale={1.4}>
        閉じる
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 4, marginLeft: "auto" },
});
