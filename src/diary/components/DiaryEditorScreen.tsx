import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "@/services/TodayContext";
import { dateSchema, DIARY_LINES, SHEETS } from "@/storage/records";
import { loadRecords } from "@/storage/store";
import { useStore } from "@/storage/StoreContext";
import { isUnreadable, useRecord } from "@/storage/useRecord";
import { DialogCloseButton } from "@/ui/DialogCloseButton";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { formatMonthDay } from "@/ui/japaneseFormat";
import { InvalidDateScreen, NoticeScreen } from "@/ui/NoticeScreen";
import { PaperDialog } from "@/ui/PaperDialog";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { UNREADABLE_LINE_MESSAGE } from "../diaryText";
import { DiaryForm } from "./DiaryForm";

function DiaryEditor({ date }: { date: string }): ReactElement {
  const store = useStore();
  // Fixed when the editor opens, so that a line begun before midnight can be finished after it.
  const [isOpenedOnDate] = useState(useToday() === date);
  const sheet = useRecord(SHEETS.locate(date));
  const line = useRecord(DIARY_LINES.locate(date));

  if (!isOpenedOnDate && sheet.status === "absent") {
    return (
      <NoticeScreen
        title="この日には書けません"
        message={"ひとことを書けるのは、\nきょうと、めくった日の紙だけです。"}
      />
    );
  }

  const hasFailed = isUnreadable(line) || (!isOpenedOnDate && sheet.status === "failed");
  const isLoading = line.status === "loading" || sheet.status === "loading";
  const reloadRecords = (): void => void loadRecords(store, [SHEETS.locate(date), DIARY_LINES.locate(date)]);
  return (
    <PaperDialog position="top">
      <Text variant="strong" size={17} role="heading" maxScale={1.5}>
        {formatMonthDay(date)}のひとこと
      </Text>
      {hasFailed && (
        <ErrorBanner
          message={UNREADABLE_LINE_MESSAGE}
          action={line.status === "invalid" ? undefined : { label: "再試行", onPress: reloadRecords }}
          style={styles.status}
        />
      )}
      {isLoading && (
        <Text color={colors.textSecondary} style={styles.status}>
          読み込んでいます
        </Text>
      )}
      {hasFailed || isLoading ? (
        <DialogCloseButton />
      ) : (
        <DiaryForm date={date} storedText={line.value?.text ?? ""} />
      )}
    </PaperDialog>
  );
}

export function DiaryEditorScreen(): ReactElement {
  const date = useRouteParameter("date", dateSchema);
  return date ? <DiaryEditor key={date} date={date} /> : <InvalidDateScreen />;
}

const styles = StyleSheet.create({ status: { marginVertical: 14 } });
