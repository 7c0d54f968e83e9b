import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { useToday } from "@/services/TodayContext";
import { useSettings } from "@/settings/hooks/useSettings";
import { useSoundEffects } from "@/settings/hooks/useSound";
import { useStore } from "@/storage/StoreContext";
import { useSaveAction } from "@/storage/useSaveAction";
import { getCoveringDate, loadTodayRecords, recordUncoveredSheet, tearSheet } from "../sheetActions";

export interface TearOff {
  /** The date of the sheet that lies on today's, until it has left the screen. */
  coveringDate: string | null;
  isDetaching: boolean;
  hasFailed: boolean;
  tear: () => Promise<boolean>;
  /** Repeats the reads and the write that failed. */
  retry: () => void;
  finishDetaching: () => void;
}

export function useTearOff(): TearOff {
  const { clock, haptics } = useServices();
  const store = useStore();
  const today = useToday();
  const playSound = useSoundEffects();
  const { run, hasFailed } = useSaveAction();
  const storedCoveringDate = getCoveringDate(useSettings(), today);
  // Keeps the torn sheet on screen after the store has moved on to today.
  const [detachingSheet, setDetachingSheet] = useState<{ date: string; isStored: boolean } | null>(null);
  const pendingTear = useRef<Promise<boolean> | null>(null);

  const recordToday = useCallback(
    () => void run(() => recordUncoveredSheet(store, today, clock.now())),
    [run, store, today, clock],
  );
  useFocusEffect(recordToday);

  async function storeTear(date: string): Promise<boolean> {
    setDetachingSheet({ date, isStored: false });
    const isStored = await run(() => tearSheet(store, today, clock.now()));
    setDetachingSheet(isStored ? { date, isStored } : null);
    if (isStored) {
      playSound("tear");
      haptics.play("tear");
    }
    pendingTear.current = null;
    return isStored;
  }

  function tear(): Promise<boolean> {
    if (storedCoveringDate === null) return Promise.resolve(true);
    pendingTear.current = pendingTear.current ?? storeTear(storedCoveringDate);
    return pendingTear.current;
  }

  function retry(): void {
    void loadTodayRecords(store, today);
    if (storedCoveringDate === null) recordToday();
    else void tear();
  }

  return {
    coveringDate: detachingSheet && detachingSheet.date < today ? detachingSheet.date : storedCoveringDate,
    isDetaching: detachingSheet?.isStored ?? false,
    hasFailed,
    tear,
    retry,
    finishDetaching: () => setDetachingSheet(null),
  };
}
