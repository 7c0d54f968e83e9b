import { router } from "expo-router";

/** Closes the current screen. A screen opened from a link may have nothing under it, and returns to Today. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function returnToToday(): void {
  router.dismissTo("/");
}
