import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSettings } from "@/settings/hooks/useSettings";
import { useStorageQuery } from "@/storage/useStorageQuery";
import { Button } from "@/ui/Button";
import { formatCount } from "@/ui/japaneseFormat";
import { returnToToday } from "@/ui/navigation";
import { NavigationAction, NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { QueryStates } from "@/ui/QueryStates";
import { Screen, useBottomPadding } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { SCREEN_PADDING } from "@/ui/theme";
import { countSheets, listArchiveMonths, type ArchiveMonth } from "../archiveQueries";
import { MonthRow } from "./MonthRow";

function MonthList({ months }: { months: ArchiveMonth[] }): ReactElement {
  const bottomPadding = useBottomPadding();
  if (months.length === 0) {
    return (
      <Notice title="まだ紙がありません" message={"きょうの一枚をめくると、\nここに重なっていきます。"}>
        <Button label="きょうに戻る" onPress={returnToToday} />
      </Notice>
    );
  }
  return (
    <FlatList
      data={months}
      keyExtractor={({ yearMonth }) => yearMonth}
      renderItem={({ item }) => <MonthRow month={item} />}
      ListHeaderComponent={<ScreenTitle title="紙の束" detail={`${formatCount(countSheets(months))}枚`} />}
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={[styles.list, bottomPadding]}
    />
  );
}

export function ArchiveScreen(): ReactElement {
  const query = useStorageQuery(listArchiveMonths);
  const { showCard } = useSettings();
  return (
    <Screen>
      <NavigationBar>
        {showCard && <NavigationAction label="札の帖" onPress={() => router.navigate("/album")} />}
        <NavigationAction
          label="綴じる"
          hint="紙の束をPDFにします"
          onPress={() => router.navigate("/export")}
        />
      </NavigationBar>
      <QueryStates query={query}>{(months) => <MonthList months={months} />}</QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 14, paddingHorizontal: SCREEN_PADDING } });
