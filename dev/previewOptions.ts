/** The preview's controls. They are kept in `localStorage`, so that they survive a reload. */
export interface PreviewOptions {
  /** Added to the real time. */
  clockOffsetMs: number;
  fontScale: number;
  failWrites: boolean;
  /** Fails every read that includes a key with this prefix. An empty prefix also fails the listing of keys. */
  failingReadPrefix: string | null;
  /** Leaves the listing of keys pending, to show loading states. */
  stallKeyListing: boolean;
  /** Makes the clock throw during a render, to show the recovery screen. */
  failRender: boolean;
}

export const PREVIEW_OPTIONS_KEY = "preview-options";

const DEFAULT_OPTIONS: PreviewOptions = {
  clockOffsetMs: 0,
  fontScale: 1,
  failWrites: false,
  failingReadPrefix: null,
  stallKeyListing: false,
  failRender: false,
};

export function getPreviewOptions(): PreviewOptions {
  return { ...DEFAULT_OPTIONS, ...JSON.parse(localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? "{}") };
}

export function setPreviewOptions(changes: Partial<PreviewOptions>): void {
  localStorage.setItem(PREVIEW_OPTIONS_KEY, JSON.stringify({ ...getPreviewOptions(), ...changes }));
}
