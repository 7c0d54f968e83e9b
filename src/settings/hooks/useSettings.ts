import { getCity, type City } from "@/content/cities";
import { DEFAULT_SETTINGS, SETTINGS, type Settings } from "@/storage/records";
import { useCachedRecord } from "@/storage/useRecord";

/** Returns the stored settings, or the defaults when there are none or they cannot be read. */
export function useSettings(): Settings {
  return useCachedRecord(SETTINGS).value ?? DEFAULT_SETTINGS;
}

export function useCity(): City {
  return getCity(useSettings().cityId);
}
