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

export interface PdfOutput {
  /** Returns the bytes of a bundled image or font in base64. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Renders `html` to a PDF and opens the system share sheet, unless `signal` is aborted first. */
  sharePdf(html: string, fileName: string, signal: AbortSignal): Promise<void>;
}

export interface WidgetHost {
  readSnapshot(): Promise<string | null>;
  /** Replaces the snapshot atomically and reloads the widgets. */
  writeSnapshot(snapshot: string): Promise<void>;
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
}
