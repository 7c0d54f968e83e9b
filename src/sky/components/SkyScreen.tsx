import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { DialogCloseButton } from "@/ui/DialogCloseButton";
import { Gradient } from "@/ui/Gradient";
import { closeScreen } from "@/ui/navigation";
import { useSkyPeriod } from "../hooks/useSkyPeriod";
import { SKY_PALETTES } from "../skyPalette";
import { SkyView } from "./SkyView";

/** The sky as a modal route, for people who cannot hold a press. */
export function SkyScreen(): ReactElement {
  const period = useSkyPeriod();
  const palette = SKY_PALETTES[period];
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={closeScreen} style={styles.screen}>
      <StatusBar style={period === "day" ? "dark" : "light"} />
      <Gradient stops={palette.sky} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SkyView headerAction={<DialogCloseButton color={palette.text} />} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
