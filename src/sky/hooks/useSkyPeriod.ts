import { computeSunHorizontal } from "@/astronomy";
import { useClockValue } from "@/services/useClockValue";
import { useCity } from "@/settings/hooks/useSettings";
import { getSkyPeriod, type SkyPeriod } from "../skyPeriod";

export function useSkyPeriod(): SkyPeriod {
  const city = useCity();
  return useClockValue((instantMs) => getSkyPeriod(computeSunHorizontal(instantMs, city).altitudeDeg));
}
