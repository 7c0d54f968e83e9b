import type { ReactElement } from "react";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { formatFullDate } from "@/ui/japaneseFormat";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import type { ExportState } from "../hooks/usePdfExport";

function describeUnreadableLines([firstDate, ...otherDates]: string[]): string {
  const others = otherDates.length > 0 ? `ほか${otherDates.length}日` : "";
  return `${formatFullDate(firstDate)}${others}のひとことを読み込めませんでした。ページにもそう記しています。`;
}

/** The outcome of the last export, or what an export gives before the first one. */
export function ExportResult({ state }: { state: ExportState }): ReactElement {
  if (state.status === "failed") {
    return <ErrorBanner message="綴じられませんでした。期間を短くするか、もう一度お試しください" />;
  }
  const summary = state.status === "finished" ? state.summary : null;
  if (summary?.unreadableDates.length) {
    return <ErrorBanner message={describeUnreadableLines(summary.unreadableDates)} />;
  }
  return (
    <Text
      aria-live="polite"
      variant="label"
      maxScale={1.5}
      color={summary ? colors.link : colors.textSecondary}
    >
      {summary
        ? `${summary.pageCount}枚を綴じました。保存しなかったときは、もう一度綴じてください。`
        : "めくった紙とひとことを、一日一ページのPDF（A5判）にします。"}
    </Text>
  );
}
