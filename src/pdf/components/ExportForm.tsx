import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getYearMonth, type ArchiveMonth } from "@/archive/archiveQueries";
import { useToday } from "@/services/TodayContext";
import { Button } from "@/ui/Button";
import { usePdfExport } from "../hooks/usePdfExport";
import { checkMonthRange, listSpannedMonths, type MonthRange } from "../monthRange";
import { ExportProgressBar } from "./ExportProgressBar";
import { ExportResult } from "./ExportResult";
import { MonthRangePicker } from "./MonthRangePicker";
import { RangeSummary } from "./RangeSummary";

interface ExportFormProps {
  /** Newest first. */
  months: ArchiveMonth[];
  requestedMonth?: string;
}

export function ExportForm({ months, requestedMonth }: ExportFormProps): ReactElement {
  const currentMonth = getYearMonth(useToday());
  const initialMonth = requestedMonth ?? months.at(0)?.yearMonth ?? currentMonth;
  const [range, setRange] = useState<MonthRange>({ start: initialMonth, end: initialMonth });
  const { state, start, reset } = usePdfExport();

  const check = checkMonthRange(range, months);
  const tornMonths = months.map(({ yearMonth }) => yearMonth);

  function changeRange(changes: Partial<MonthRange>): void {
    setRange((currentRange) => ({ ...currentRange, ...changes }));
    reset();
  }

  return (
    <View style={styles.form}>
      <RangeSummary check={check} />
      {state.status === "running" ? (
        <>
          <ExportProgressBar progress={state.progress} />
          <Button label="やめる" appearance="outlined" onPress={reset} />
        </>
      ) : (
        <>
          <MonthRangePicker
            yearMonths={listSpannedMonths([initialMonth, currentMonth, ...tornMonths])}
            range={range}
            onChange={changeRange}
          />
          <ExportResult state={state} />
          <Button
            label="綴じて共有・印刷する"
            disabled={check.status !== "valid"}
            onPress={() => check.dates && start(check.dates)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
