import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { DottedRule } from "@/ui/DottedRule";
import { Text, useTextStyle } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { MAX_GRAPHEME_COUNT, type DiaryTextCheck } from "../diaryText";

const STATUS_MESSAGES: Partial<Record<DiaryTextCheck["status"], string>> = {
  tooLong: `${MAX_GRAPHEME_COUNT}文字までにしてください`,
  blank: "空白だけでは保存できません",
};

interface DiaryFieldProps {
  initialText: string;
  check: DiaryTextCheck;
  /** Whether saving now would delete a stored line. */
  willDelete: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The input is uncontrolled and has no `maxLength`, because changing its text would break an IME composition. */
export function DiaryField({
  initialText,
  check,
  willDelete,
  onChangeText,
  onSubmit,
}: DiaryFieldProps): ReactElement {
  const [defaultValue] = useState(initialText);
  const { fontFamily, fontSize, color } = useTextStyle({ variant: "handwriting", size: 18, maxScale: 1.6 });
  const isTooLong = check.status === "tooLong";
  const message = willDelete ? "保存すると、ひとことを消します" : STATUS_MESSAGES[check.status];
  useAnnouncement(message);
  return (
    <>
      <TextInput
        aria-label="ひとこと"
        autoFocus
        allowFontScaling={false}
        defaultValue={defaultValue}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoComplete="off"
        importantForAutofill="no"
        placeholder="見たこと、思ったこと"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        style={[styles.input, { fontFamily, fontSize, color }]}
      />
      <DottedRule color={colors.textSecondary} />
      <View style={styles.status}>
        <Text
          variant="label"
          maxScale={1.5}
          color={isTooLong ? colors.accent : colors.textSecondary}
          style={styles.message}
        >
          {message}
        </Text>
        <Text variant="label" maxScale={1.5} color={isTooLong ? colors.accent : colors.textSecondary}>
          {check.graphemeCount ?? `${MAX_GRAPHEME_COUNT}+`}/{MAX_GRAPHEME_COUNT}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, marginTop: 10, padding: 0, outlineWidth: 0 },
  status: { flexDirection: "row", gap: 8, marginTop: 6 },
  message: { flex: 1 },
});
