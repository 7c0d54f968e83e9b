import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { AppProviders } from "@/shell/AppProviders";
import type { Store } from "@/storage/store";
import { useStore } from "@/storage/StoreContext";
import { createFakeServices, type FakeServices } from "./fakeServices";

/** A Sunday with a bundled note: 旧暦 十二月十日, 長潮, 小寒, 雉始雊. */
export const TODAY = "2027-01-17";
export const YESTERDAY = "2027-01-16";
export const SAVE_ERROR = "保存できませんでした。もう一度お試しください";

/** Longer than every animation of the app. */
const ANIMATION_TIMEOUT_MS = 1000;

export interface RenderAppOptions extends Partial<FakeServices> {
  /** Japan time, such as "2027-01-17 18:00". */
  time?: string;
  url?: string;
  fontScale?: number;
  /** Called after each React commit. */
  onRender?: () => void;
}

export interface RenderedApp extends FakeServices {
  store: Store;
  getPathname: () => string;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

function installFakeAppState(): void {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
}

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function finishAnimations(): Promise<void> {
  return advanceTime(ANIMATION_TIMEOUT_MS);
}

/** Runs `action`, and waits for the storage requests and renders that follow from it. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole("button", { name });
  // A handler's promise is not awaited: one that resolves after a render would never settle inside `act`.
  return runAction(() => void fireEvent.press(button));
}

export function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  return runAction(() => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Launches the real routes on fake services and fake timers, and waits for the first screen. */
export async function renderApp({
  time = `${TODAY} 12:00`,
  url = "/",
  fontScale = 1,
  onRender = () => undefined,
  ...overrides
}: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers();
  installFakeAppState();
  const services = createFakeServices(time, overrides);
  const captureStore = jest.fn<null, [Store]>(() => null);
  const StoreProbe = (): null => captureStore(useStore());

  const { getPathname } = renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} fontScale={fontScale}>
        <StoreProbe />
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return { ...services, store: captureStore.mock.calls[0][0], getPathname };
}

/** Ends the process of `app` and launches again on the same storage. */
export async function restartApp(app: RenderedApp, options: RenderAppOptions = {}): Promise<RenderedApp> {
  await screen.unmountAsync();
  return renderApp({ storage: app.storage, ...options });
}
