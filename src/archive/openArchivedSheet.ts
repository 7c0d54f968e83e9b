import { router } from "expo-router";

export function openArchivedSheet(date: string): void {
  router.navigate({ pathname: "/archive/sheet/[date]", params: { date } });
}
