import type { AudioOutput, HapticName, Haptics, Services, SoundEffectName } from "@/services/types";
import { FakeClock } from "./fakeClock";
import { MemoryStorage } from "./memoryStorage";

class FakeHaptics implements Haptics {
  readonly playedNames: HapticName[] = [];

  play(name: HapticName): void {
    this.playedNames.push(name);
  }
}

class FakeAudioOutput implements AudioOutput {
  readonly playedNames: SoundEffectName[] = [];
  activeLoopCount = 0;

  playEffect(name: SoundEffectName): void {
    this.playedNames.push(name);
  }

  startLoop(): () => void {
    this.activeLoopCount++;
    return () => void this.activeLoopCount--;
  }
}

export interface FakeServices extends Services {
  clock: FakeClock;
  storage: MemoryStorage;
  haptics: FakeHaptics;
  audio: FakeAudioOutput;
}

/** Returns a repeatable generator of numbers in [0, 1) (Mulberry32). */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function createFakeServices(japanTime: string, overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    clock: new FakeClock(japanTime),
    storage: new MemoryStorage(),
    random: createSeededRandom(1),
    haptics: new FakeHaptics(),
    audio: new FakeAudioOutput(),
    pdf: { readAssetBase64: async () => "", sharePdf: async () => undefined },
    formModifiers: { group: [], linkRow: [], createSwitchModifiers: () => [] },
    widgets: { readSnapshot: async () => null, writeSnapshot: async () => undefined },
    ...overrides,
  };
}
