import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { colors } from "@/ui/theme";

const OVERLAY: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

const FORM_SHEET: NativeStackNavigationOptions = {
  presentation: "formSheet",
  sheetAllowedDetents: "fitToContents",
  sheetGrabberVisible: true,
};

export function RootStack(): ReactElement {
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="index" />
      <Stack.Screen name="term/[id]" options={OVERLAY} />
      <Stack.Screen name="line/[date]" options={OVERLAY} />
      <Stack.Screen name="sky" options={OVERLAY} />
      <Stack.Screen name="pick-date" options={FORM_SHEET} />
      <Stack.Screen name="export" options={FORM_SHEET} />
    </Stack>
  );
}
