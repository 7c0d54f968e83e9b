import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { useStore } from "@/storage/StoreContext";
import { useSaveAction } from "@/storage/useSaveAction";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { closeScreen } from "@/ui/navigation";
import { Text } from "@/ui/Text";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { saveDiaryLine } from "../diaryActions";
import { checkDiaryText } from "../diaryText";
import { DiaryField } from "./DiaryField";

const DISCARD_QUESTION = "保存せずに閉じますか。";

export function DiaryForm({ date, storedText }: { date: string; storedText: string }): ReactElement {
  const { clock } = useServices();
  const store = useStore();
  const navigation = useNavigation();
  const { run, isSaving, hasFailed } = useSaveAction();
  const [text, setText] = useState(storedText);
  const [isSaved, setIsSaved] = useState(false);
  // The navigation that waits for the user's answer about the unsaved text.
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const check = checkDiaryText(text);
  const canSave = !isSaving && !isSaved && (check.status === "valid" || check.status === "empty");

  usePreventRemove(text !== storedText && !isSaved, ({ data }) => setBlockedAction(data.action));
  useAnnouncement(blockedAction ? DISCARD_QUESTION : undefined);
  // Closing waits for the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  async function save(): Promise<void> {
    if (!canSave) return;
    setBlockedAction(null);
    setIsSaved(await run(() => saveDiaryLine(store, date, text, clock.now())));
  }

  return (
    <>
      <DiaryField
        initialText={storedText}
        check={check}
        willDelete={check.status === "empty" && storedText !== ""}
        onChangeText={setText}
        onSubmit={save}
      />
      {hasFailed && <ErrorBanner style={styles.section} />}
      {blockedAction ? (
        <View style={styles.section}>
          <Text role="alert" variant="strong" maxScale={1.5}>
            {DISCARD_QUESTION}
          </Text>
          <View style={styles.actions}>
            <Button
              appearance="destructive"
              label="保存しない"
              onPress={() => navigation.dispatch(blockedAction)}
              style={styles.action}
            />
            <Button label="書きつづける" onPress={() => setBlockedAction(null)} style={styles.action} />
          </View>
        </View>
      ) : (
        <View style={styles.actions}>
          <Button appearance="outlined" label="やめる" onPress={closeScreen} style={styles.action} />
          <Button label="保存" disabled={!canSave} onPress={save} style={styles.action} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 10 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 12 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
