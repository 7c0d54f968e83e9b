import { Asset } from "expo-asset";
import type { PdfOutput } from "@/services/types";

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement("iframe");
  frame.style.cssText = "position: fixed; visibility: hidden";
  frame.srcdoc = html;
  document.body.append(frame);
  return new Promise((resolve) => frame.addEventListener("load", () => resolve(frame)));
}

/** The browser's print dialog stands in for the share sheet. */
export const browserPdfOutput: PdfOutput = {
  async readAssetBase64(assetModule) {
    const { uri } = Asset.fromModule(assetModule);
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`fetching ${uri} failed with status ${response.status}`);
    const dataUrl = await readDataUrl(await response.blob());
    return dataUrl.slice(dataUrl.indexOf(",") + 1);
  },

  async sharePdf({ html }, { signal, onRendered }) {
    const frame = await loadHiddenFrame(html);
    try {
      if (signal.aborted) return;
      onRendered();
      // Blocks until the dialog closes.
      frame.contentWindow?.print();
    } finally {
      frame.remove();
    }
  },
};
