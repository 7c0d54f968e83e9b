import { mkdir, writeFile } from "node:fs/promises";
import { encodeWav } from "./sounds/dsp/wav";
import { synthesizeFlip } from "./sounds/flip";
import { synthesizeTear } from "./sounds/tear";
import { synthesizeTick } from "./sounds/tick";
import { synthesizeWaves } from "./sounds/waves";

const OUTPUT_DIRECTORY = "assets/audio";
const SYNTHESIZERS = {
  tear: synthesizeTear,
  flip: synthesizeFlip,
  tick: synthesizeTick,
  waves: synthesizeWaves,
};

/** Writes uncompressed WAV, because AAC and MP3 encoders add padding that would be a gap in the loop. */
export async function renderSounds(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, synthesize] of Object.entries(SYNTHESIZERS)) {
    const outputPath = `${OUTPUT_DIRECTORY}/${name}.wav`;
    const wav = encodeWav(synthesize());
    await writeFile(outputPath, wav);
    console.log(outputPath, `${Math.round(wav.length / 1024)} KB`);
  }
}
