import { router } from "expo-router";

export function openDatePicker(date: string): void {
  router.navigate({ pathname: "/pick-date", params: { date } });
}
