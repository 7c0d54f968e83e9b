import Constants from "expo-constants";
import type { WidgetHost } from "@/services/types";
import { refreshWidgetSnapshot } from "@/widgets/refreshWidgetSnapshot";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0" } }));

// Near the end of the calendar a snapshot is short, which keeps these tests fast.
const TODAY = "2100-10-01";

class RecordingWidgetHost implements WidgetHost {
  snapshot: string | null = null;
  writeCount = 0;

  async readSnapshot(): Promise<string | null> {
    return this.snapshot;
  }

  async writeSnapshot(snapshot: string): Promise<void> {
    this.snapshot = snapshot;
    this.writeCount += 1;
  }
}

async function createRefreshedHost(): Promise<RecordingWidgetHost> {
  const host = new RecordingWidgetHost();
  await refreshWidgetSnapshot(host, TODAY);
  host.writeCount = 0;
  return host;
}

afterEach(() => jest.restoreAllMocks());

describe("refreshWidgetSnapshot", () => {
  it("writes a snapshot when there is none", async () => {
    const host = new RecordingWidgetHost();

    await refreshWidgetSnapshot(host, TODAY);

    expect(host.snapshot).toContain("10月1日 金");
  });

  it.each([
    ["keeps a snapshot from today", TODAY, 0],
    ["keeps a snapshot that is 29 days old", "2100-10-30", 0],
    ["rewrites a snapshot that is 30 days old", "2100-10-31", 1],
    ["rewrites a snapshot that starts after today", "2100-09-30", 1],
    ["keeps the snapshot when the device date is before 1900", "1899-12-31", 0],
    ["keeps the snapshot when the device date is after 2100", "2101-01-01", 0],
  ])("%s", async (_title, today, expectedWriteCount) => {
    const host = await createRefreshedHost();

    await refreshWidgetSnapshot(host, today);

    expect(host.writeCount).toBe(expectedWriteCount);
  });

  it("rewrites the snapshot after an app update", async () => {
    const host = await createRefreshedHost();
    jest.replaceProperty(Constants, "expoConfig", { name: "潮月ごよみ", slug: "test", version: "1.0.1" });

    await refreshWidgetSnapshot(host, TODAY);

    expect(host.writeCount).toBe(1);
  });

  it.each<[string, (snapshot: string) => string]>([
    ["that is empty", () => ""],
    ["that is truncated", (snapshot) => snapshot.slice(0, -200)],
    ["in another format", (snapshot) => snapshot.replace("widget-snapshot-1", "widget-snapshot-0")],
    ["whose first date is invalid", (snapshot) => snapshot.replace(TODAY, "2100-13-01")],
    ["whose row for today differs from the sheet", (snapshot) => snapshot.replace("金曜日", "月曜日")],
  ])("replaces a snapshot %s", async (_title, corruptSnapshot) => {
    const host = await createRefreshedHost();
    const expectedSnapshot = host.snapshot!;
    host.snapshot = corruptSnapshot(expectedSnapshot);

    await refreshWidgetSnapshot(host, TODAY);

    expect(host.snapshot).toBe(expectedSnapshot);
  });

  it("replaces a snapshot that cannot be read", async () => {
    const host = await createRefreshedHost();
    jest.spyOn(host, "readSnapshot").mockRejectedValueOnce(new Error("Invalid UTF-8"));

    await refreshWidgetSnapshot(host, TODAY);

    expect(host.writeCount).toBe(1);
  });

  it("writes once for two overlapping calls", async () => {
    const host = new RecordingWidgetHost();

    await Promise.all([refreshWidgetSnapshot(host, TODAY), refreshWidgetSnapshot(host, TODAY)]);

    expect(host.writeCount).toBe(1);
  });

  it("covers the date of the later of two overlapping calls", async () => {
    const host = new RecordingWidgetHost();

    await Promise.all([refreshWidgetSnapshot(host, TODAY), refreshWidgetSnapshot(host, "2100-09-30")]);

    expect(host.snapshot).toContain("9月30日 木");
  });

  describe("when a write fails", () => {
    function createFailingHost(): RecordingWidgetHost {
      const host = new RecordingWidgetHost();
      jest.spyOn(host, "writeSnapshot").mockRejectedValueOnce(new Error("No space left on device"));
      jest.spyOn(console, "warn").mockImplementation(() => {});
      return host;
    }

    it("resolves", async () => {
      await expect(refreshWidgetSnapshot(createFailingHost(), TODAY)).resolves.toBeUndefined();
    });

    it("retries at the next call", async () => {
      const host = createFailingHost();
      await refreshWidgetSnapshot(host, TODAY);

      await refreshWidgetSnapshot(host, TODAY);

      expect(host.snapshot).not.toBeNull();
    });
  });
});
