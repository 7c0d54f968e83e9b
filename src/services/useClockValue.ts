import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "./ServicesContext";
import type { Clock } from "./types";

export const MS_PER_MINUTE = 60_000;

/** Calls `listener` at each minute boundary, and on a return to the foreground, where timers were suspended. */
function subscribeToClock(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    clearTimeout(timer);
    const now = clock.now();
    timer = setTimeout(handleTick, (Math.floor(now / MS_PER_MINUTE) + 1) * MS_PER_MINUTE - now);
  }
  function handleTick(): void {
    scheduleTick();
    listener();
  }
  scheduleTick();
  const subscription = AppState.addEventListener("change", handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Derives a value from the current instant, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (instantMs: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback((listener: () => void) => subscribeToClock(clock, listener), [clock]);
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}
