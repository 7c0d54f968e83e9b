import { router } from "expo-router";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { useBottomPadding } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { Text } from "@/ui/Text";
import { colors, SCREEN_PADDING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { loadLicenseData, type LicenseEntry } from "../licenseData";
import { SystemText } from "./SystemText";

function LicenseRow({
  entry: { name, caption },
  isFirst,
}: {
  entry: LicenseEntry;
  isFirst: boolean;
}): ReactElement {
  return (
    <Touchable
      label={`${name}、${caption}`}
      onPress={() => router.navigate({ pathname: "/license", params: { name } })}
      style={[styles.row, isFirst && styles.firstRow]}
    >
      <View style={styles.rowText}>
        <SystemText size={15}>{name}</SystemText>
        <SystemText size={12} color={colors.textSecondary}>
          {caption}
        </SystemText>
      </View>
      <Icon name="forward" color={colors.textSecondary} size={16} />
    </Touchable>
  );
}

export function LicenseList(): ReactElement {
  const bottomPadding = useBottomPadding();
  const { fonts, sources, libraries } = loadLicenseData();
  return (
    <SectionList
      sections={[
        { title: "書体", data: fonts },
        { title: "データと計算", data: sources },
        { title: "ソフトウェア", data: libraries },
      ]}
      keyExtractor={({ name }) => name}
      renderItem={({ item, index }) => <LicenseRow entry={item} isFirst={index === 0} />}
      renderSectionHeader={({ section }) => (
        <Text variant="strong" size={17} role="heading" color={colors.link} style={styles.sectionTitle}>
          {section.title}
        </Text>
      )}
      ListHeaderComponent={
        <>
          <ScreenTitle title="ライセンス" />
          <Text color={colors.textSecondary}>
            この暦は、次の書体、データ、ソフトウェアに支えられています。
          </Text>
        </>
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={18}
      contentContainerStyle={[styles.list, bottomPadding]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING },
  sectionTitle: { marginTop: 22, marginBottom: 8 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.paperShade,
    backgroundColor: colors.paper,
  },
  firstRow: { borderTopWidth: 1 },
  rowText: { flex: 1 },
});
