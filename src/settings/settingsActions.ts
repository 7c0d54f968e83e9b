import { DEFAULT_SETTINGS, SETTINGS, type Settings } from "@/storage/records";
import { readForUpdate, runTransaction, type Store } from "@/storage/store";

export type Preferences = Pick<Settings, "cityId" | "showCard" | "sound">;

export function updatePreferences(store: Store, changes: Partial<Preferences>): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const settings = (await readForUpdate(transaction, SETTINGS)) ?? DEFAULT_SETTINGS;
    await transaction.write(SETTINGS, { ...settings, ...changes });
  });
}

/** Replaces an invalid settings record with the defaults. Call it only at the user's request. */
export function resetSettings(store: Store, today: string): Promise<void> {
  return runTransaction(store, (transaction) =>
    transaction.write(SETTINGS, { ...DEFAULT_SETTINGS, firstTornDate: today, lastTornDate: today }),
  );
}
