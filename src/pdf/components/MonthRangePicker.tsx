import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatYearMonth } from "@/ui/japaneseFormat";
import { HAS_WHEELS, OptionPicker } from "@/ui/OptionPicker";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import type { MonthRange } from "../monthRange";

const FIELDS = [
  { name: "start", label: "はじめの月" },
  { name: "end", label: "おわりの月" },
] as const;

interface MonthRangePickerProps {
  yearMonths: string[];
  range: MonthRange;
  onChange: (changes: Partial<MonthRange>) => void;
}

export function MonthRangePicker({ yearMonths, range, onChange }: MonthRangePickerProps): ReactElement {
  const options = yearMonths.map((yearMonth) => ({ value: yearMonth, label: formatYearMonth(yearMonth) }));
  return (
    <View style={HAS_WHEELS ? styles.wheels : styles.fields}>
      {FIELDS.map(({ name, label }) => (
        <View key={name} style={HAS_WHEELS ? styles.wheel : styles.field}>
          <Text aria-hidden size={14} color={colors.textSecondary} maxScale={1.5}>
            {label}
          </Text>
          <OptionPicker
            label={label}
            options={options}
            value={range[name]}
            onChange={(yearMonth) => onChange({ [name]: yearMonth })}
            flex={HAS_WHEELS ? undefined : 1}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: "row", gap: 10 },
  wheel: { flex: 1, gap: 4 },
  fields: { gap: 10 },
  field: { flexDirection: "row", alignItems: "center", gap: 14 },
});
