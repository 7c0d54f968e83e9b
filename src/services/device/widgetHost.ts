import { ExtensionStorage } from "@bacons/apple-targets";
import { type Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { reloadAndroidWidgets } from "../../../modules/calendar-widget";
import type { WidgetHost } from "../types";

const SNAPSHOT_FILE_NAME = "widget-snapshot.tsv";

/** The iOS widget is another process and reads the App Group. The Android one reads `Context.filesDir`. */
function getSnapshotDirectory(): Directory {
  if (Platform.OS === "android") return Paths.document;
  const containers = Object.values(Paths.appleSharedContainers);
  if (containers.length !== 1) {
    throw new Error(`Expected 1 App Group container, found ${containers.length}`);
  }
  return containers[0];
}

async function reloadWidgets(): Promise<void> {
  if (Platform.OS === "android") await reloadAndroidWidgets();
  else ExtensionStorage.reloadWidget();
}

export const deviceWidgetHost: WidgetHost = {
  async readSnapshot() {
    const file = new File(getSnapshotDirectory(), SNAPSHOT_FILE_NAME);
    return file.exists ? file.text() : null;
  },

  async writeSnapshot(snapshot) {
    const directory = getSnapshotDirectory();
    const temporaryFile = new File(directory, `${SNAPSHOT_FILE_NAME}.tmp`);
    temporaryFile.write(snapshot);
    await temporaryFile.move(new File(directory, SNAPSHOT_FILE_NAME), { overwrite: true });
    await reloadWidgets();
  },
};
