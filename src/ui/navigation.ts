import { router } from "expo-router";
import { proxy, subscribe } from "valtio";

const todayRequests = proxy({ count: 0 });

/** Closes the current screen. A screen opened from a link may have nothing under it, and returns to Today. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every screen over Today, and tells Today to show its own sheet again. */
export function returnToToday(): void {
  todayRequests.count++;
  router.dismissTo("/");
}

export function subscribeToTodayRequests(listener: () => void): () => void {
  return subscribe(todayRequests, listener);
}
