import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, fonts } from "./theme";

/** Several wheels fit side by side on iOS. Android's fields need more width, and go on separate rows. */
export const HAS_WHEELS = Platform.OS === "ios";

export interface PickerOption {
  value: string;
  label: string;
}

interface OptionPickerProps {
  /** What a screen reader says, and the title of the list on Android. */
  label: string;
  options: readonly PickerOption[];
  value: string;
  onChange: (value: string) => void;
  /** The picker's share of its row. */
  flex?: number;
}

/** The platform's picker: a wheel on iOS and a field that opens a list on Android. */
export function OptionPicker({ label, options, value, onChange, flex }: OptionPickerProps): ReactElement {
  return (
    <View style={[styles.frame, { flex }]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.picker}
        itemStyle={styles.wheel}
        dropdownIconColor={colors.link}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.paper,
    overflow: "hidden",
  },
  picker: {
    minHeight: 54,
    borderWidth: 0,
    backgroundColor: colors.paper,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  // The negative margin cancels the 20 pt inset that the library gives each label on iOS.
  wheel: { height: 150, marginHorizontal: -20, color: colors.text, fontFamily: fonts.regular, fontSize: 17 },
});
