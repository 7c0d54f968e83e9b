import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useBottomPadding } from "@/ui/Screen";
import { colors, SCREEN_PADDING, shadows } from "@/ui/theme";
import { loadLicenseData, type LicenseEntry } from "../licenseData";
import { SystemText } from "./SystemText";

export function LicenseDetail({ entry }: { entry: LicenseEntry }): ReactElement {
  const { name, caption, description, copyright, textIndex } = entry;
  const bottomPadding = useBottomPadding();
  // One view per paragraph lets a screen reader step through a long text.
  const paragraphs = textIndex === undefined ? [] : loadLicenseData().texts[textIndex].split("\n\n");
  return (
    <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
      <View>
        <SystemText size={22} role="heading" style={styles.strong}>
          {name}
        </SystemText>
        <SystemText size={13} color={colors.textSecondary}>
          {caption}
        </SystemText>
      </View>
      {description && <SystemText>{description}</SystemText>}
      <View style={styles.paper}>
        <SystemText selectable style={styles.strong}>
          {copyright}
        </SystemText>
        {paragraphs.map((paragraph, index) => (
          <SystemText key={index} selectable>
            {paragraph}
          </SystemText>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingTop: 4, paddingHorizontal: SCREEN_PADDING },
  strong: { fontWeight: "600" },
  paper: { gap: 14, padding: 18, backgroundColor: colors.paper, boxShadow: shadows.small },
});
