import type { SwitchProps } from "@expo/ui";

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  now(): number;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticName = "tick" | "press" | "tear" | "limit";

export interface Haptics {
  play(name: HapticName): void;
}

export type SoundEffectName = "tear" | "flip" | "tick";

export interface AudioOutput {
  playEffect(name: SoundEffectName): void;
  /** Fades the ambient loop in, and returns a function that fades it out. */
  startLoop(): () => void;
}

export interface PdfDocument {
  html: string;
  /** With the `.pdf` extension. */
  fileName: string;
  pageSizePt: { width: number; height: number };
}

export interface SharePdfOptions {
  /** Once aborted, the share sheet does not open and the rendered file is deleted. */
  signal: AbortSignal;
  /** Called when rendering has finished, just before the share sheet opens. */
  onRendered: () => void;
}

export interface PdfOutput {
  /** Returns the bytes of a bundled image or font in base64. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Renders a PDF and opens the system share sheet. Resolves when the sheet closes, whatever the user chose. */
  sharePdf(pdfDocument: PdfDocument, options: SharePdfOptions): Promise<void>;
}

export interface WidgetHost {
  readSnapshot(): Promise<string | null>;
  /** Replaces the snapshot atomically and reloads the widgets. */
  writeSnapshot(snapshot: string): Promise<void>;
}

type Modifiers = NonNullable<SwitchProps["modifiers"]>;

/** Platform-specific adjustments to the settings form. Their modules load only in a native runtime. */
export interface FormModifiers {
  group: Modifiers;
  linkRow: Modifiers;
  createSwitchModifiers(label: string): Modifiers;
}

/** Everything that the app needs from its host. The entry point supplies the implementations. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  /** Returns a uniform number in [0, 1). */
  random: () => number;
  haptics: Haptics;
  audio: AudioOutput;
  pdf: PdfOutput;
  widgets: WidgetHost;
  formModifiers: FormModifiers;
}
