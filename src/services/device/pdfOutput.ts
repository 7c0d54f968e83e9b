import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PdfDocument, PdfOutput } from "../types";

/** Android's WebView passes the HTML on as a base64 data URL, and drops one that exceeds 20 MiB. */
export const MAX_ANDROID_HTML_BYTES = (20 * 1024 * 1024 * 3) / 4 - 1024;
/** How long the receiving app may take to read a shared PDF on Android. */
export const SHARED_FILE_RETENTION_MS = 60 * 60 * 1000;

/** Where expo-print writes, on both platforms. */
const RENDER_DIRECTORY_NAME = "Print";
/** Holds one subdirectory per shared PDF, named by its creation time in epoch milliseconds. */
const SHARE_DIRECTORY_NAME = "shared-pdf";

/** A native render cannot be interrupted, so a cancelled one can overlap with the next. */
let activeRenderCount = 0;

function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // The next `deleteStalePdfFiles` tries again.
    console.warn(`deleting ${entry.uri} failed`, error);
  }
}

/** Deletes what a failed, cancelled or killed export left, and shared PDFs past their retention time. */
export function deleteStalePdfFiles(): void {
  if (activeRenderCount === 0) deleteIfPresent(new Directory(Paths.cache, RENDER_DIRECTORY_NAME));
  const shareDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (!shareDirectory.exists) return;
  for (const entry of shareDirectory.list()) {
    const ageMs = Math.abs(Date.now() - Number(entry.name));
    if (ageMs >= SHARED_FILE_RETENTION_MS) deleteIfPresent(entry);
  }
}

async function readAssetBase64(assetModule: number): Promise<string> {
  // In an Android release build, `fromModule` marks an image as downloaded although its URI is only a
  // drawable's name. A new instance has no such mark, so `downloadAsync` copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`asset ${name}.${type} has no localUri after downloadAsync`);
  const file = new File(localUri);
  try {
    return await file.base64();
  } finally {
    if (file.uri.startsWith(Paths.cache.uri)) deleteIfPresent(file);
  }
}

function checkHtmlSize(html: string): void {
  if (Platform.OS !== "android") return;
  const byteCount = new TextEncoder().encode(html).length;
  if (byteCount > MAX_ANDROID_HTML_BYTES) {
    throw new RangeError(`html must be at most ${MAX_ANDROID_HTML_BYTES} bytes, received ${byteCount}`);
  }
}

async function renderPdf({ html, pageSizePt }: PdfDocument, destination: File): Promise<void> {
  checkHtmlSize(html);
  activeRenderCount++;
  try {
    // Without `textZoom`, Android's WebView applies the system text size and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...pageSizePt, textZoom: 100 });
    destination.parentDirectory.create({ intermediates: true });
    await new File(uri).move(destination);
  } finally {
    activeRenderCount--;
    deleteStalePdfFiles();
  }
}

export const devicePdfOutput: PdfOutput = {
  readAssetBase64,

  async sharePdf(pdfDocument, { signal, onRendered }) {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, String(Date.now()));
    const file = new File(directory, pdfDocument.fileName);
    let isRetained = false;
    try {
      await renderPdf(pdfDocument, file);
      if (signal.aborted) return;
      onRendered();
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
      // Android resolves when the chooser's activity returns, which can precede the receiving app's read.
      isRetained = Platform.OS === "android";
    } finally {
      if (!isRetained) deleteIfPresent(directory);
    }
  },
};
