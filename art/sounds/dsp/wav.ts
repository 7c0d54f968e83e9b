import type { Signal } from "./signal";

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono 16-bit PCM. Throws a `RangeError` if a sample is outside [-1, 1]. */
export function encodeWav({ sampleRate, samples }: Signal): Buffer {
  const wav = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format: integer PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 32767), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}
