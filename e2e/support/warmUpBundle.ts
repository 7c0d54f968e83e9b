import type { FullConfig } from "@playwright/test";

/** Requests the bundle once, so that no test waits for Metro's first build. */
export default async function warmUpBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0].use.baseURL;
  const html = await (await fetch(`${baseUrl}/`, { headers: { accept: "text/html" } })).text();
  const response = await fetch(baseUrl + html.match(/<script src="(.+?)"/)![1]);
  const body = await response.text();
  if (!response.ok) throw new Error(`the preview bundle failed with status ${response.status}: ${body}`);
}
