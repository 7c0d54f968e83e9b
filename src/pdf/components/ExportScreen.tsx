import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { listArchiveMonths, yearMonthSchema } from "@/archive/archiveQueries";
import { useStorageQuery } from "@/storage/useStorageQuery";
import { FormSheet, useFormSheetBottomPadding } from "@/ui/FormSheet";
import { QueryStates } from "@/ui/QueryStates";
import { SCREEN_PADDING } from "@/ui/theme";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { ExportForm } from "./ExportForm";

export function ExportScreen(): ReactElement {
  const query = useStorageQuery(listArchiveMonths);
  const requestedMonth = useRouteParameter("month", yearMonthSchema);
  const bottomPadding = useFormSheetBottomPadding();
  return (
    <FormSheet title="紙の束を綴じる">
      <View style={query.status !== "loaded" && [styles.notice, { marginBottom: -bottomPadding }]}>
        <QueryStates query={query}>
          {(months) => <ExportForm months={months} requestedMonth={requestedMonth} />}
        </QueryStates>
      </View>
    </FormSheet>
  );
}

// A notice fills its parent, and a sheet that is sized to its contents has no height of its own.
const styles = StyleSheet.create({ notice: { minHeight: 400, marginHorizontal: -SCREEN_PADDING } });
