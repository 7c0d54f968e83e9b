export { RenderErrorScreen as ErrorBoundary } from "@/shell/ErrorScreens";
export { RootLayout as default } from "@/shell/RootLayout";

/** Keeps Today under a screen that a link opens, so that going back leads there. */
export const unstable_settings = { anchor: "index" };
