import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { findTerm } from "@/content/terms";
import { useToday } from "@/services/TodayContext";
import { dateSchema } from "@/storage/records";
import { DialogCloseButton } from "@/ui/DialogCloseButton";
import { InvalidDateScreen, NotFoundScreen } from "@/ui/NoticeScreen";
import { PaperDialog } from "@/ui/PaperDialog";
import { Text } from "@/ui/Text";
import { colors } from "@/ui/theme";
import { useIsShortScreen } from "@/ui/useIsShortScreen";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { formatTermCategory, formatTermDateRange } from "../termLabels";
import { TermIllustration } from "./TermIllustration";

export function TermCardScreen(): ReactElement {
  const term = useRouteParameter("id", z.string().transform(findTerm));
  const date = useRouteParameter("date", dateSchema.default(useToday()));
  const isShortScreen = useIsShortScreen();
  if (!term) return <NotFoundScreen />;
  if (!date) return <InvalidDateScreen />;

  return (
    <PaperDialog>
      <TermIllustration term={term} />
      <View style={styles.text}>
        <Text variant="label" color={colors.textSecondary}>
          {formatTermCategory(term)}
        </Text>
        <Text variant="title" size={36} role="heading" aria-label={term.reading} style={styles.kanji}>
          {term.kanji}
        </Text>
        <Text aria-hidden color={colors.link} style={styles.reading}>
          {term.reading}
        </Text>
        <Text
          size={isShortScreen ? 15 : 16}
          lineHeightRatio={isShortScreen ? 1.65 : 1.8}
          style={styles.meaning}
        >
          {term.meaning}
        </Text>
        <View style={styles.footer}>
          <Text variant="label" color={colors.textSecondary}>
            {formatTermDateRange(term, date)}
          </Text>
          <DialogCloseButton />
        </View>
      </View>
    </PaperDialog>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4, paddingTop: 14 },
  kanji: { letterSpacing: 4 },
  reading: { letterSpacing: 2 },
  meaning: { marginTop: 12, paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.separator },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginTop: 4, marginBottom: -10 },
});
