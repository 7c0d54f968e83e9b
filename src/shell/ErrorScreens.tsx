import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { colors } from "@/ui/theme";

/** Covers or replaces the navigator, so it uses neither navigation nor storage. */
function RootNotice(props: ComponentProps<typeof Notice>): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="dark" />

      <Notice {...props} />
    </View>
  );
}

export function ClockErrorScreen(): ReactElement {
  return (
    <RootNotice
      title="端末の日付をお確かめください"
      message={
        "この暦が使えるのは、\n1900年から2100年までです。\n端末の設定で日付を直すと、\nきょうの紙がひらきます。"
      }
    />
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RootNotice title="うまく表示できませんでした" message={"紙の束やひとことは、\nそのまま残っています。"}>
      <Button label="もう一度ひらく" onPress={retry} />
    </RootNotice>
  );
}

const styles = StyleSheet.create({
  screen: { position: "absolute", inset: 0, backgroundColor: colors.background },
});
