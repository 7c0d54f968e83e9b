import { ExtensionStorage } from "@bacons/apple-targets";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { deviceWidgetHost } from "@/services/device/widgetHost";
import { reloadAndroidWidgets } from "../../modules/calendar-widget";

// The file system is the in-memory one that expo-file-system provides for Jest.
jest.mock("@bacons/apple-targets", () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock("../../modules/calendar-widget", () => ({ reloadAndroidWidgets: jest.fn() }));

const appGroupDirectory = new Directory(Paths.cache, "app-group");

describe.each([
  { platform: "ios", directory: appGroupDirectory, reloadWidgets: ExtensionStorage.reloadWidget },
  { platform: "android", directory: Paths.document, reloadWidgets: reloadAndroidWidgets },
] as const)("deviceWidgetHost on $platform", ({ platform, directory, reloadWidgets }) => {
  const snapshotFile = new File(directory, "widget-snapshot.tsv");

  beforeEach(() => {
    directory.create({ idempotent: true });
    jest.replaceProperty(Platform, "OS", platform);
    jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue({ "group.test": appGroupDirectory });
  });

  afterEach(() => {
    directory.list().forEach((entry) => entry.delete());
    jest.restoreAllMocks();
  });

  it("reads null before the first write", async () => {
    expect(await deviceWidgetHost.readSnapshot()).toBeNull();
  });

  it("reads the latest snapshot", async () => {
    await deviceWidgetHost.writeSnapshot("first");
    await deviceWidgetHost.writeSnapshot("second");

    expect(await deviceWidgetHost.readSnapshot()).toBe("second");
  });

  it("leaves only the snapshot in the widget's directory", async () => {
    await deviceWidgetHost.writeSnapshot("first");

    expect(directory.list().map((entry) => entry.name)).toEqual([snapshotFile.name]);
  });

  it("reloads the widgets after the snapshot is in place", async () => {
    const snapshotsAtReload: string[] = [];
    jest.mocked(reloadWidgets).mockImplementationOnce(async () => {
      snapshotsAtReload.push(snapshotFile.textSync());
    });

    await deviceWidgetHost.writeSnapshot("first");

    expect(snapshotsAtReload).toEqual(["first"]);
  });

  it("keeps the previous snapshot when a write is interrupted", async () => {
    await deviceWidgetHost.writeSnapshot("first");
    jest.spyOn(File.prototype, "move").mockRejectedValueOnce(new Error("Interrupted"));

    await deviceWidgetHost.writeSnapshot("second").catch(() => {});

    expect(await deviceWidgetHost.readSnapshot()).toBe("first");
  });
});
