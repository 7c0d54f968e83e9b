import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PAD_MARGIN } from "@/sheet/sheetLayout";
import { SETTINGS } from "@/storage/records";
import { useRecord } from "@/storage/useRecord";
import { ErrorBanner } from "@/ui/ErrorBanner";

interface TodayErrorProps {
  hasSaveFailed: boolean;
  onRetry: () => void;
}

/** A storage problem of the Today screen, shown above the pad. */
export function TodayError({ hasSaveFailed, onRetry }: TodayErrorProps): ReactElement | null {
  const { status } = useRecord(SETTINGS);
  const retryAction = { label: "再試行", onPress: onRetry };
  if (status === "failed") {
    return <ErrorBanner message="記録を読み込めませんでした" action={retryAction} style={styles.banner} />;
  }
  if (status === "invalid") {
    const action = { label: "確かめる", onPress: () => router.navigate("/settings") };
    return <ErrorBanner message="設定を読み込めませんでした" action={action} style={styles.banner} />;
  }
  return hasSaveFailed ? <ErrorBanner action={retryAction} style={styles.banner} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: PAD_MARGIN - 4,
    marginTop: 4,
  },
});
