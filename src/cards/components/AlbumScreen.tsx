import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CARD_COUNT, CARDS } from "@/content/cards";
import { useStorageQuery } from "@/storage/useStorageQuery";
import { NavigationBar } from "@/ui/NavigationBar";
import { QueryStates } from "@/ui/QueryStates";
import { Screen, useBottomPadding } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { Text } from "@/ui/Text";
import { colors, SCREEN_PADDING } from "@/ui/theme";
import { loadAlbum } from "../album";
import { CARD_GAP } from "../cardLayout";
import { AlbumSlot } from "./AlbumSlot";
import { CardDisclaimer } from "./CardCaption";

export function AlbumScreen(): ReactElement {
  const query = useStorageQuery(loadAlbum);
  const bottomPadding = useBottomPadding();
  return (
    <Screen>
      <NavigationBar />
      <QueryStates query={query}>
        {(album) => (
          <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
            <ScreenTitle title="札の帖" detail={`${CARD_COUNT}枚のうち${album.size}枚`} />
            {album.size === 0 && (
              <Text color={colors.textSecondary}>めくった海の札が、ここに収まります。</Text>
            )}
            <View style={styles.grid}>
              {CARDS.map((card) => (
                <AlbumSlot key={card.id} card={card} entry={album.get(card.id)} />
              ))}
            </View>
            <CardDisclaimer color={colors.textSecondary} />
          </ScrollView>
        )}
      </QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: CARD_GAP,
    rowGap: 18,
    marginTop: 10,
    marginBottom: 28,
  },
});
