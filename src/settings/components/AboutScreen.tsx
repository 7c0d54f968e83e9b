import Constants from "expo-constants";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SHEET_CAPTIONS } from "@/sheet/sheetContent";
import { Emblem } from "@/ui/Emblem";
import { NavigationBar } from "@/ui/NavigationBar";
import { Screen, useBottomPadding } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { colors, SCREEN_PADDING, shadows } from "@/ui/theme";

import { ABOUT_SECTIONS } from "../aboutSections";

export function AboutScreen(): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <Screen>
      <NavigationBar />
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <View style={styles.header}>
          <Emblem />
          <Text variant="heading" size={24} role="heading" aria-label="しおつきごよみ" style={styles.name}>
            {SHEET_CAPTIONS.title}
          </Text>
          <Text variant="label" color={colors.textSecondary}>
            バージョン {Constants.expoConfig?.version}
          </Text>
        </View>
        {ABOUT_SECTIONS.map(({ title, paragraphs }) => (
          <View key={title} style={styles.section}>
            <Text variant="strong" size={17} role="heading" color={colors.link}>
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING },
  header: { alignItems: "center", paddingBottom: 8 },
  name: { marginTop: 12, letterSpacing: 4 },
  section: { gap: 8, padding: 18, backgroundColor: colors.paper, boxShadow: shadows.small },
});
