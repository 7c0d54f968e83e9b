import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { z } from "zod";
import { SeaScreen } from "@/sheet/components/SeaScreen";
import { cardIdSchema } from "@/storage/records";
import { NavigationBar } from "@/ui/NavigationBar";
import { NotFoundScreen } from "@/ui/NoticeScreen";
import { useBottomPadding } from "@/ui/Screen";
import { colors, SCREEN_PADDING } from "@/ui/theme";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { useCardWidths } from "../cardLayout";
import { CardCaption } from "./CardCaption";
import { CardFace } from "./CardFace";

/** One card of the album at full size. */
export function AlbumCardScreen(): ReactElement {
  const cardId = useRouteParameter("id", z.coerce.number().pipe(cardIdSchema));
  const { fullCardWidth } = useCardWidths();
  const bottomPadding = useBottomPadding();
  if (cardId === undefined) return <NotFoundScreen />;
  return (
    <SeaScreen period="night">
      <NavigationBar color={colors.textOnDark} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, bottomPadding]}>
        <CardFace cardId={cardId} width={fullCardWidth} />
        <CardCaption cardId={cardId} />
      </ScrollView>
    </SeaScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: SCREEN_PADDING },
});
