import { router } from "expo-router";

export function openArchivedSheet(date: string): void {
  router.push({ pathname: "/archive/sheet/[date]", params: { date } });
}
