import { returnToToday } from "@/ui/navigation";

/** The URL that `CalendarWidgetView.swift` and `WidgetViewsFactory.kt` open. */
const WIDGET_URL = "shiotsuki:///";

/**
 * The router's `redirectSystemPath`. In a running app, following the widget's link would push a second
 * Today over the open screens, so this closes them and returns null to cancel the link.
 */
export function redirectWidgetLink({ path, initial }: { path: string; initial: boolean }): string | null {
  if (initial || path !== WIDGET_URL) return path;
  returnToToday();
  return null;
}
