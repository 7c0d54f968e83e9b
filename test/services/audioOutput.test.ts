import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createAudioOutput } from "@/services/device/audioOutput";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Longer than a fade. */
const FADE_TIMEOUT_MS = 3000;
const PARTIAL_FADE_MS = 200;

class FakePlayer {
  playing = false;
  loop = false;
  volume = 1;
  seekTo = jest.fn(async () => undefined);
  play = jest.fn(() => void (this.playing = true));
  pause = jest.fn(() => void (this.playing = false));
}

let players: FakePlayer[];

beforeEach(() => {
  jest.useFakeTimers();
  players = [];
  jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue();
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    players.push(new FakePlayer());
    return players.at(-1) as never;
  });
});

describe("the audio session", () => {
  it("is untouched until a sound plays", async () => {
    createAudioOutput();
    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);

    expect([players, jest.mocked(setAudioModeAsync).mock.calls]).toEqual([[], []]);
  });

  it("obeys the silent switch, mixes with other apps and stops in the background", async () => {
    createAudioOutput().playEffect("tear");
    await jest.advanceTimersByTimeAsync(0);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: "mixWithOthers",
      shouldPlayInBackground: false,
    });
  });

  it("is configured again for the next sound after a failure, which the caller never sees", async () => {
    jest
      .mocked(setAudioModeAsync)
      .mockRejectedValueOnce(new Error("injected failure setting the audio mode"));
    const audio = createAudioOutput();

    await audio.playEffect("tear");
    await jest.advanceTimersByTimeAsync(0);
    audio.playEffect("tear");
    await jest.advanceTimersByTimeAsync(0);

    expect(players.map(({ play }) => play.mock.calls.length)).toEqual([1]);
  });
});

describe("playEffect", () => {
  it("rewinds one player for each repeat of an effect", async () => {
    const audio = createAudioOutput();

    audio.playEffect("tick");
    audio.playEffect("tick");
    await jest.advanceTimersByTimeAsync(0);

    expect(players).toHaveLength(1);
    expect(players[0].seekTo.mock.calls).toEqual([[0], [0]]);
    expect(players[0].play).toHaveBeenCalledTimes(2);
  });
});

describe("startLoop", () => {
  it("fades in from silence to full volume", async () => {
    createAudioOutput().startLoop();

    await jest.advanceTimersByTimeAsync(0);
    expect(players[0]).toMatchObject({ playing: true, loop: true, volume: 0 });

    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);
    expect([players[0].volume, jest.getTimerCount()]).toEqual([1, 0]);
  });

  it("fades out before it pauses", async () => {
    const stopLoop = createAudioOutput().startLoop();
    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);

    stopLoop();

    await jest.advanceTimersByTimeAsync(PARTIAL_FADE_MS);
    expect([players[0].playing, players[0].volume < 1]).toEqual([true, true]);

    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);
    expect([players[0].playing, players[0].volume, jest.getTimerCount()]).toEqual([false, 0, 0]);
  });

  it("reverses a fade-out from its current volume", async () => {
    const audio = createAudioOutput();
    const stopLoop = audio.startLoop();
    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);
    stopLoop();
    await jest.advanceTimersByTimeAsync(PARTIAL_FADE_MS);
    const fadedVolume = players[0].volume;

    audio.startLoop();
    await jest.advanceTimersByTimeAsync(PARTIAL_FADE_MS / 2);

    expect(players[0].volume).toBeGreaterThan(fadedVolume);
    expect(players[0].pause).not.toHaveBeenCalled();
  });

  it("keeps playing until its last caller has stopped it", async () => {
    const audio = createAudioOutput();
    const stopFirstLoop = audio.startLoop();
    audio.startLoop();

    stopFirstLoop();
    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);

    expect(players).toMatchObject([{ playing: true, volume: 1 }]);
  });

  it("plays nothing when it is stopped before the player is ready", async () => {
    createAudioOutput().startLoop()();
    await jest.advanceTimersByTimeAsync(FADE_TIMEOUT_MS);

    expect(players.filter(({ play }) => play.mock.calls.length > 0)).toEqual([]);
  });
});
