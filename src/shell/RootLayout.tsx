import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { getJapanDate, isSupportedDate } from "@/calendar";
import { useServices } from "@/services/ServicesContext";
import { TodayContext } from "@/services/TodayContext";
import { useClockValue } from "@/services/useClockValue";
import { useStore } from "@/storage/StoreContext";
import { loadTodayRecords } from "@/today/sheetActions";
import { refreshWidgetSnapshot } from "@/widgets/refreshWidgetSnapshot";
import { ClockErrorScreen } from "./ErrorScreens";
import { RootStack } from "./RootStack";

/** Leaves the first seconds to drawing the sheet and to the tear that usually follows. */
const WIDGET_REFRESH_DELAY_MS = 1500;

/** Renders nothing under the splash screen until today's records are known, so that no wrong sheet shows first. */
function LoadedApp({ today }: { today: string }): ReactElement | null {
  const { widgets } = useServices();
  const store = useStore();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadTodayRecords(store, today).then(() => setIsLoaded(true));
  }, [store, today]);

  useEffect(() => {
    if (!isLoaded) return;
    SplashScreen.hide();
    const timer = setTimeout(() => refreshWidgetSnapshot(widgets, today), WIDGET_REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, widgets, today]);

  if (!isLoaded) return null;
  return (
    <TodayContext value={today}>
      <RootStack />
    </TodayContext>
  );
}

export function RootLayout(): ReactElement {
  const today = useClockValue(getJapanDate);
  return isSupportedDate(today) ? <LoadedApp today={today} /> : <ClockErrorScreen />;
}
