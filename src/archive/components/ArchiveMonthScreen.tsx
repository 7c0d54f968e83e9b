import { router } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { parseDate } from "@/calendar";
import type { KeyValueStorage } from "@/services/types";
import { useStorageQuery } from "@/storage/useStorageQuery";
import { Button } from "@/ui/Button";
import { formatKanjiNumber, formatYearMonth } from "@/ui/japaneseFormat";
import { returnToToday } from "@/ui/navigation";
import { NavigationAction, NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { InvalidDateScreen } from "@/ui/NoticeScreen";
import { QueryStates } from "@/ui/QueryStates";
import { Screen, useBottomPadding } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { SCREEN_PADDING } from "@/ui/theme";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { loadArchiveMonth, yearMonthSchema } from "../archiveQueries";
import { LinePreviews } from "./LinePreviews";
import { MonthGrid } from "./MonthGrid";

function MonthPage({ yearMonth }: { yearMonth: string }): ReactElement {
  const query = useStorageQuery(
    useCallback((storage: KeyValueStorage) => loadArchiveMonth(storage, yearMonth), [yearMonth]),
  );
  const bottomPadding = useBottomPadding();
  const { year, month } = parseDate(`${yearMonth}-01`);
  return (
    <Screen>
      <NavigationBar>
        <NavigationAction
          label="綴じる"
          hint="紙の束をPDFにします"
          onPress={() => router.navigate({ pathname: "/export", params: { month: yearMonth } })}
        />
      </NavigationBar>
      <QueryStates query={query}>
        {(days) =>
          days.length === 0 ? (
            <Notice title={formatYearMonth(yearMonth)} message="この月にめくった紙はありません。">
              <Button label="きょうに戻る" onPress={returnToToday} />
            </Notice>
          ) : (
            <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
              <ScreenTitle title={`${month}月`} detail={`${year}　${formatKanjiNumber(days.length)}枚`} />
              <MonthGrid yearMonth={yearMonth} days={days} />
              <LinePreviews days={days} />
            </ScrollView>
          )
        }
      </QueryStates>
    </Screen>
  );
}

export function ArchiveMonthScreen(): ReactElement {
  const yearMonth = useRouteParameter("month", yearMonthSchema);
  return yearMonth ? <MonthPage key={yearMonth} yearMonth={yearMonth} /> : <InvalidDateScreen />;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_PADDING } });
