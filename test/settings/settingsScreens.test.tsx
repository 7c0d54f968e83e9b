import { screen } from "expo-router/testing-library";
import { SettingsForm } from "@/settings/components/SettingsForm";
import { updatePreferences } from "@/settings/settingsActions";
import {
  finishAnimations,
  pressButton,
  renderApp,
  runAction,
  SAVE_ERROR,
  setAppState,
  TODAY,
  YESTERDAY,
} from "../support/renderApp";
import { firePanPhase, goBack, stepMoon, tearSheet } from "../support/screenActions";
import { createDailyUseItems, createStorage, createTornItems } from "../support/storedItems";

// Role and text queries do not reach into the native form, so the browser tests operate its controls.
describe("the settings screen", () => {
  it("shows the save error when a change cannot be stored", async () => {
    const { storage } = await renderApp({ url: "/settings" });
    storage.failWrites();

    await runAction(() => screen.UNSAFE_getByType(SettingsForm).props.onChange({ cityId: "naha" }));

    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
  });

  it("offers the form only once a failed read has been retried", async () => {
    const storage = createStorage(createTornItems([TODAY]));
    storage.failReads();
    await renderApp({ url: "/settings", storage });
    expect(screen.UNSAFE_queryByType(SettingsForm)).toBeNull();

    storage.clearFailures();
    await pressButton("もう一度読み込む");

    expect(screen.UNSAFE_queryByType(SettingsForm)).not.toBeNull();
  });

  it("replaces invalid settings only at the user's request", async () => {
    const { storage } = await renderApp({ storage: createStorage({ settings: "{" }) });
    await pressButton("確かめる");
    expect(storage.items.get("settings")).toBe("{");

    await pressButton("はじめの設定に戻す");

    expect(storage.getRecord("settings")).toMatchObject({ cityId: "tokyo", lastTornDate: TODAY });
  });

  it("shows the save error when the reset cannot be stored", async () => {
    const { storage } = await renderApp({ url: "/settings", storage: createStorage({ settings: "{" }) });
    storage.failWrites();

    await pressButton("はじめの設定に戻す");

    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
  });
});

describe("hiding the card", () => {
  it("removes the album link", async () => {
    const { store } = await renderApp({ url: "/archive" });
    expect(screen.getByRole("button", { name: "札の帖" })).toBeOnTheScreen();

    await runAction(() => updatePreferences(store, { showCard: false }));

    expect(screen.queryByRole("button", { name: "札の帖" })).toBeNull();
  });

  it("keeps today's draw for when the card is shown again", async () => {
    const { store } = await renderApp({ storage: createStorage(createDailyUseItems(TODAY, 1)) });

    await runAction(() => updatePreferences(store, { showCard: false }));
    await runAction(() => updatePreferences(store, { showCard: true }));

    expect(screen.getByRole("button", { name: /^きょうの海の札、とうだい/ })).toBeOnTheScreen();
  });
});

describe("sound", () => {
  it("is silent everywhere while the setting is off", async () => {
    const { audio } = await renderApp({
      storage: createStorage(createTornItems([YESTERDAY], { sound: false })),
    });

    await tearSheet();
    await stepMoon("increment");
    await pressButton("きょうに戻る");
    await pressButton(/^きょうの海の札/);
    await pressButton("左の札をめくる");

    expect([audio.playedNames, audio.activeLoopCount]).toEqual([[], 0]);
  });

  it.each(["いまの空", /^きょうの海の札/])(
    "loops only while the screen behind %s is open",
    async (buttonName) => {
      const { audio } = await renderApp();

      await pressButton(buttonName);
      expect(audio.activeLoopCount).toBe(1);

      await goBack();
      expect(audio.activeLoopCount).toBe(0);
    },
  );

  it("loops only while the sheet is long-pressed", async () => {
    const { audio } = await renderApp();

    await firePanPhase("sky-press", "onStart");
    expect(audio.activeLoopCount).toBe(1);

    await firePanPhase("sky-press", "onEnd");
    await finishAnimations();
    expect(audio.activeLoopCount).toBe(0);
  });

  it("stops the loop when the album covers the cards", async () => {
    const { audio } = await renderApp({ url: "/cards" });

    await pressButton("札の帖");

    expect(audio.activeLoopCount).toBe(0);
  });

  it("stops the loop in the background and resumes it in the foreground", async () => {
    const { audio } = await renderApp({ url: "/sky" });

    await setAppState("background");
    expect(audio.activeLoopCount).toBe(0);

    await setAppState("active");
    expect(audio.activeLoopCount).toBe(1);
  });
});

describe("the about screen", () => {
  it("makes each required disclosure", async () => {
    const disclosures = [
      /AIが生成/,
      /国立天文台/,
      /都市の中心/,
      /1970年から2050年/,
      /端末の中だけ/,
      /バックアップに含まれず/,
      /削除すると消えます/,
      /^バージョン/,
    ];

    await renderApp({ url: "/about" });

    expect(disclosures.filter((pattern) => screen.queryAllByText(pattern).length === 0)).toEqual([]);
  });
});
