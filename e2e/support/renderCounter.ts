import type { Page } from "@playwright/test";

/** Counts React's commits through its developer tools hook. Call it before the app is launched. */
export async function installRenderCounter(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    const hook = {
      commitCount: 0,
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => hook.commitCount++,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  return () => page.evaluate<number>("__REACT_DEVTOOLS_GLOBAL_HOOK__.commitCount");
}
