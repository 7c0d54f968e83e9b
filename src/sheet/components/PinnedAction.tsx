import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/Button";
import { shadows } from "@/ui/theme";
import { useIsShortScreen } from "@/ui/useIsShortScreen";
import { CAPTION_AREA_HEIGHT, PAD_MARGIN, PAD_SHADOW_HEIGHT } from "../sheetLayout";

/** The main action under the pad. It lies outside the scroll view, so that it is visible on every screen. */
export function PinnedAction(
  props: Pick<ComponentProps<typeof Button>, "label" | "icon" | "onPress">,
): ReactElement {
  // On a short screen the pad needs the height more than it needs to keep its size.
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.area, !isShortScreen && { minHeight: CAPTION_AREA_HEIGHT - PAD_SHADOW_HEIGHT }]}>
      <Button appearance="outlined" style={styles.button} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "center", paddingHorizontal: PAD_MARGIN, paddingTop: 6 },
  button: { maxWidth: "100%", borderWidth: 0, boxShadow: shadows.small },
});
