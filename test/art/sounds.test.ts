import { readdirSync, readFileSync, statSync } from "node:fs";

const AUDIO_DIRECTORY = "assets/audio";
const EFFECT_NAMES = ["tear", "flip", "tick"];
const HEADER_BYTES = 44;

function readWav(name: string): Buffer {
  return readFileSync(`${AUDIO_DIRECTORY}/${name}.wav`);
}

function readSamples(name: string): number[] {
  const data = readWav(name).subarray(HEADER_BYTES);
  return Array.from({ length: data.length / 2 }, (_, index) => data.readInt16LE(index * 2) / 32768);
}

function computePeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function computeRms(samples: number[]): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function computeDifferences(samples: number[]): number[] {
  return samples.slice(1).map((sample, index) => sample - samples[index]);
}

describe.each([...EFFECT_NAMES, "waves"])("%s.wav", (name) => {
  it("is mono 16-bit PCM with a header that matches its size", () => {
    const wav = readWav(name);

    expect({
      fileType: wav.toString("ascii", 8, 12),
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      bitsPerSample: wav.readUInt16LE(34),
      dataBytes: wav.readUInt32LE(40),
    }).toEqual({
      fileType: "WAVE",
      format: 1,
      channelCount: 1,
      bitsPerSample: 16,
      dataBytes: wav.length - HEADER_BYTES,
    });
  });

  it("peaks at least 3 dB below clipping", () => {
    expect(20 * Math.log10(computePeak(readSamples(name)))).toBeLessThan(-3);
  });

  it("is louder than -40 dBFS RMS", () => {
    expect(20 * Math.log10(computeRms(readSamples(name)))).toBeGreaterThan(-40);
  });
});

it.each(EFFECT_NAMES)("starts and ends %s.wav at zero", (name) => {
  const samples = readSamples(name);

  expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
});

describe("the loop point of waves.wav", () => {
  const WINDOW_SAMPLE_COUNT = 4410;
  const samples = readSamples("waves");
  const tail = samples.slice(-WINDOW_SAMPLE_COUNT);
  const head = samples.slice(0, WINDOW_SAMPLE_COUNT);

  it("steps by no more than three times the typical step between samples", () => {
    const step = Math.abs(head[0] - tail[tail.length - 1]);

    expect(step).toBeLessThan(3 * computeRms(computeDifferences(tail)));
  });

  it("changes the level by less than 3 dB", () => {
    expect(Math.abs(20 * Math.log10(computeRms(head) / computeRms(tail)))).toBeLessThan(3);
  });
});

it("keeps all audio within 1.5 MB", () => {
  const sizes = readdirSync(AUDIO_DIRECTORY).map(
    (fileName) => statSync(`${AUDIO_DIRECTORY}/${fileName}`).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_500_000);
});
