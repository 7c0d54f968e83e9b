import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/services/TodayContext";
import { SETTINGS } from "@/storage/records";
import { loadRecords } from "@/storage/store";
import { useStore } from "@/storage/StoreContext";
import { isUnreadable, useRecord } from "@/storage/useRecord";
import { useSaveAction } from "@/storage/useSaveAction";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { ReadFailureNotice } from "@/ui/QueryStates";
import { Screen } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { SCREEN_PADDING } from "@/ui/theme";
import { resetSettings, updatePreferences } from "../settingsActions";
import { SettingsForm } from "./SettingsForm";

export function SettingsScreen(): ReactElement {
  const store = useStore();
  const today = useToday();
  const record = useRecord(SETTINGS);
  const { run, hasFailed } = useSaveAction();

  return (
    <Screen>
      <NavigationBar />
      <View style={styles.header}>
        <ScreenTitle title="設定" />
        {hasFailed && <ErrorBanner style={styles.error} />}
      </View>
      {record.status === "failed" && <ReadFailureNotice onRetry={() => loadRecords(store, [SETTINGS])} />}
      {record.status === "invalid" && (
        <Notice
          title="設定を読み込めません"
          message={"はじめの設定に戻すと、また使えます。\n紙の束、ひとこと、札は残ります。"}
        >
          <Button label="はじめの設定に戻す" onPress={() => run(() => resetSettings(store, today))} />
        </Notice>
      )}
      {/* The iOS picker keeps its own selection, so a failed write remounts the form with the stored one. */}
      {!isUnreadable(record) && (
        <SettingsForm
          key={String(hasFailed)}
          onChange={(changes) => run(() => updatePreferences(store, changes))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING },
  error: { marginBottom: 10 },
});
