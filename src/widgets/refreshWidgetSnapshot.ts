import Constants from "expo-constants";
import { isSupportedDate } from "@/calendar";
import type { WidgetHost } from "@/services/types";
import { buildSnapshot, isSnapshotCurrent } from "./snapshot";

const lastRefreshByHost = new WeakMap<WidgetHost, Promise<void>>();

async function writeSnapshotIfStale(widgetHost: WidgetHost, today: string): Promise<void> {
  if (!isSupportedDate(today)) return;
  const appVersion = Constants.expoConfig?.version ?? "";
  // The snapshot holds only derived data, so an unreadable one is safe to replace.
  const snapshot = await widgetHost.readSnapshot().catch(() => null);
  if (snapshot !== null && isSnapshotCurrent(snapshot, today, appVersion)) return;
  await widgetHost.writeSnapshot(await buildSnapshot(today, appVersion));
}

/**
 * Rewrites the widget snapshot if it is stale. Overlapping calls run in order. The promise never
 * rejects: a failed write leaves the snapshot stale, so the next call retries it.
 */
export function refreshWidgetSnapshot(widgetHost: WidgetHost, today: string): Promise<void> {
  const refresh = (lastRefreshByHost.get(widgetHost) ?? Promise.resolve())
    .then(() => writeSnapshotIfStale(widgetHost, today))
    .catch((error: unknown) => console.warn(`Failed to write the widget snapshot for ${today}`, error));
  lastRefreshByHost.set(widgetHost, refresh);
  return refresh;
}
