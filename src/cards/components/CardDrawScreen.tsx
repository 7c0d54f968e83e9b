import { router, useIsFocused } from "expo-router";
import { useCallback, useEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { useToday } from "@/services/TodayContext";
import { useSettings } from "@/settings/hooks/useSettings";
import { useAmbientLoop } from "@/settings/hooks/useSound";
import { SeaScreen } from "@/sheet/components/SeaScreen";
import { CARD_DRAWS } from "@/storage/records";
import { useStore } from "@/storage/StoreContext";
import { isUnreadable, useCachedRecord } from "@/storage/useRecord";
import { useSaveAction } from "@/storage/useSaveAction";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { NavigationAction, NavigationBar } from "@/ui/NavigationBar";
import { NoticeScreen } from "@/ui/NoticeScreen";
import { useBottomPadding } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { colors, SCREEN_PADDING } from "@/ui/theme";
import { offerCards, pickCard } from "../cardActions";
import { CARD_CAPTION_HEIGHT, useCardWidths } from "../cardLayout";
import { CardDisclaimer } from "./CardCaption";
import { CardFace } from "./CardFace";
import { UNREADABLE_DRAW_MESSAGE } from "./CardSlot";
import { CardTable } from "./CardTable";

function DailyDraw({ date }: { date: string }): ReactElement {
  const { clock, random } = useServices();
  const store = useStore();

  const draw = useCachedRecord(CARD_DRAWS.locate(date));
  const { run, hasFailed } = useSaveAction();
  const { rowCardWidth } = useCardWidths();
  const bottomPadding = useBottomPadding();
  useAmbientLoop(useIsFocused());

  const storeOffer = useCallback(
    () => void run(() => offerCards(store, date, random)),
    [run, store, date, random],
  );
  useEffect(storeOffer, [storeOffer]);

  return (
    <SeaScreen period="night">
      <NavigationBar color={colors.textOnDark}>
        <NavigationAction
          label="札の帖"
          color={colors.textOnDark}
          onPress={() => router.navigate("/album")}
        />
      </NavigationBar>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, bottomPadding]}>
        <Text
          variant="strong"
          size={18}
          role="heading"
          maxScale={1.4}
          color={colors.textOnDark}
          isCentered
          style={styles.title}
        >
          きょうの海の札
        </Text>
        {hasFailed && (
          <ErrorBanner
            message={isUnreadable(draw) ? UNREADABLE_DRAW_MESSAGE : undefined}
            action={
              draw.status === "absent" || draw.status === "failed"
                ? { label: "再試行", onPress: storeOffer }
                : undefined
            }
          />
        )}
        {draw.value ? (
          <CardTable
            draw={draw.value}
            onPick={(cardId) => run(() => pickCard(store, date, cardId, clock.now()))}
          />
        ) : (
          <View style={styles.deck}>
            <CardFace cardId={null} width={rowCardWidth} />
          </View>
        )}
        <CardDisclaimer color={colors.textOnDarkSecondary} />
      </ScrollView>
    </SeaScreen>
  );
}

export function CardDrawScreen(): ReactElement {
  const today = useToday();
  return useSettings().showCard ? (
    <DailyDraw key={today} date={today} />
  ) : (
    <NoticeScreen
      title="海の札はかくしてあります"
      message={"設定の「海の札を表示」で、\nまためくれるようになります。"}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "space-between", gap: 14, paddingHorizontal: SCREEN_PADDING },
  title: { letterSpacing: 3 },
  deck: { alignItems: "center", paddingBottom: CARD_CAPTION_HEIGHT },
});
