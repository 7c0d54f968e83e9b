import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import {
  deleteStalePdfFiles,
  devicePdfOutput,
  MAX_ANDROID_HTML_BYTES,
  SHARED_FILE_RETENTION_MS,
} from "@/services/device/pdfOutput";

// The file system is the in-memory one that expo-file-system provides for Jest.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE_NAME = "calendar.pdf";

function writeCacheFile(path: string, content: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function listCacheFileNames(directory: Directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.name : listCacheFileNames(entry)));
}

function sharePdf({ html = "<p>", signal = new AbortController().signal } = {}): Promise<void> {
  const pdfDocument = { html, fileName: FILE_NAME, pageSizePt: { width: 420, height: 595 } };
  return devicePdfOutput.sharePdf(pdfDocument, { signal, onRendered: () => {} });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = "" } = {}) => ({
    uri: writeCacheFile("Print/rendered.pdf", html).uri,
    numberOfPages: 1,
  }));
});

afterEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.restoreAllMocks();
});

describe.each(["ios", "android"] as const)("sharePdf on %s", (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", platform));

  it("shares the rendered file under its file name", async () => {
    const sharedFiles: string[][] = [];
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedFiles.push([new File(uri).name, new File(uri).textSync()]);
    });

    await sharePdf({ html: "<h1>" });

    expect(sharedFiles).toEqual([[FILE_NAME, "<h1>"]]);
  });

  it("shares nothing and leaves no file when aborted during the render", async () => {
    const controller = new AbortController();
    const sharing = sharePdf({ signal: controller.signal });

    controller.abort();
    await sharing;

    expect(shareAsync).not.toHaveBeenCalled();
    expect(listCacheFileNames()).toEqual([]);
  });

  it("leaves no partial file when the render fails", async () => {
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      writeCacheFile("Print/partial.pdf", "");
      throw new Error("injected render failure");
    });

    await expect(sharePdf()).rejects.toThrow("injected render failure");

    expect(listCacheFileNames()).toEqual([]);
  });

  it("leaves no file when the share sheet fails to open", async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error("injected share failure"));

    await expect(sharePdf()).rejects.toThrow("injected share failure");

    expect(listCacheFileNames()).toEqual([]);
  });
});

describe("sharePdf on iOS", () => {
  it("deletes the file when the share sheet closes", async () => {
    await sharePdf();

    expect(listCacheFileNames()).toEqual([]);
  });
});

describe("sharePdf on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  it("keeps the file for the receiving app during the retention time", async () => {
    await sharePdf();

    jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS - 1);
    deleteStalePdfFiles();

    expect(listCacheFileNames()).toEqual([FILE_NAME]);
  });

  it("lets the file be deleted after the retention time", async () => {
    await sharePdf();

    jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS);
    deleteStalePdfFiles();

    expect(listCacheFileNames()).toEqual([]);
  });

  it("rejects HTML that the WebView would drop", async () => {
    await expect(sharePdf({ html: "a".repeat(MAX_ANDROID_HTML_BYTES + 1) })).rejects.toThrow(RangeError);
  });
});

describe("deleteStalePdfFiles", () => {
  it("deletes the render of a killed process", () => {
    writeCacheFile("Print/orphan.pdf", "");

    deleteStalePdfFiles();

    expect(listCacheFileNames()).toEqual([]);
  });

  it("keeps the file of a render in progress", async () => {
    const sharing = sharePdf();

    deleteStalePdfFiles();

    expect(listCacheFileNames()).toEqual(["rendered.pdf"]);
    await sharing;
  });
});

describe("readAssetBase64 for a drawable of an Android release build", () => {
  beforeEach(() => {
    const drawable = new Asset({ name: "print", type: "jpg", uri: "assets_prints_print" });
    jest
      .spyOn(Asset, "fromModule")
      .mockReturnValue(Object.assign(drawable, { localUri: drawable.uri, downloaded: true }));
    jest.spyOn(Asset.prototype, "downloadAsync").mockImplementation(async function (this: Asset) {
      if (!this.downloaded) this.localUri = writeCacheFile("ExponentAsset-print.jpg", "JPEG").uri;
      return this;
    });
  });

  it("returns the resource's bytes", async () => {
    expect(await devicePdfOutput.readAssetBase64(1)).toBe(btoa("JPEG"));
  });

  it("deletes the copy that it read", async () => {
    await devicePdfOutput.readAssetBase64(1);

    expect(listCacheFileNames()).toEqual([]);
  });
});
