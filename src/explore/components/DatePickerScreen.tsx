import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { parseDate, type DateParts } from "@/calendar";
import { useToday } from "@/services/TodayContext";
import { dateSchema } from "@/storage/records";
import { Button } from "@/ui/Button";
import { FormSheet } from "@/ui/FormSheet";
import { InvalidDateScreen } from "@/ui/NoticeScreen";
import { HAS_WHEELS, OptionPicker } from "@/ui/OptionPicker";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { changeDateParts, listDayOptions, listYearOptions, MONTH_OPTIONS } from "../dateOptions";
import { DatePreview } from "./DatePreview";

function DatePicker({ initialDate }: { initialDate: string }): ReactElement {
  const [date, setDate] = useState(initialDate);
  const parts = parseDate(date);
  const bindPart = (part: keyof DateParts): { value: string; onChange: (value: string) => void } => ({
    value: String(parts[part]),
    onChange: (value) => setDate((currentDate) => changeDateParts(currentDate, { [part]: Number(value) })),
  });

  return (
    <FormSheet title="日付をえらぶ">
      <DatePreview date={date} />
      <View style={HAS_WHEELS ? styles.row : styles.column}>
        <OptionPicker
          label="年"
          options={listYearOptions(date)}
          flex={HAS_WHEELS ? 1.1 : undefined}
          {...bindPart("year")}
        />
        <View style={[styles.row, HAS_WHEELS && styles.monthAndDay]}>
          <OptionPicker label="月" options={MONTH_OPTIONS} flex={1} {...bindPart("month")} />
          <OptionPicker label="日" options={listDayOptions(date)} flex={1} {...bindPart("day")} />
        </View>
      </View>
      <Button
        label="この日の暦をひらく"
        onPress={() => router.replace({ pathname: "/day/[date]", params: { date } })}
      />
    </FormSheet>
  );
}

export function DatePickerScreen(): ReactElement {
  const date = useRouteParameter("date", dateSchema.default(useToday()));
  return date ? <DatePicker initialDate={date} /> : <InvalidDateScreen />;
}

const GAP = HAS_WHEELS ? 4 : 10;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  column: { gap: GAP },
  monthAndDay: { flex: 1 },
});
