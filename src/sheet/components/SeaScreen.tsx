import type { ReactElement, ReactNode } from "react";
import { useSkyPeriod } from "@/sky/hooks/useSkyPeriod";
import type { SkyPeriod } from "@/sky/skyPeriod";
import { Gradient } from "@/ui/Gradient";
import { Screen } from "@/ui/Screen";
import { colors } from "@/ui/theme";
import { WavePattern } from "@/ui/WavePattern";
import { SEA_PALETTES } from "../seaPalette";

interface SeaScreenProps {
  /** Drawn between the sea and the content. */
  underlay?: ReactNode;
  /** Keeps the colors of one period at every hour. */
  period?: SkyPeriod;
  children: ReactNode;
}

/** A screen in front of the sea, whose colors follow the sun in the chosen city. */
export function SeaScreen({ underlay, period, children }: SeaScreenProps): ReactElement {
  const currentPeriod = useSkyPeriod();
  const palette = SEA_PALETTES[period ?? currentPeriod];
  return (
    <Screen
      statusBarStyle={palette.statusBarStyle}
      backdrop={
        <>
          <Gradient stops={palette.background} />
          <WavePattern color={colors.paper} opacity={palette.waveOpacity} />
          {underlay}
        </>
      }
    >
      {children}
    </Screen>
  );
}
