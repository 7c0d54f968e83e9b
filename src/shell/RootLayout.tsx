import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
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
  const clockDate = useClockValue(getJapanDate);
  const isClockSupported = isSupportedDate(clockDate);
  // The app stays mounted on its last supported date under the clock error, so that unsaved text survives.
  const [today, setToday] = useState(isClockSupported ? clockDate : null);
  if (isClockSupported && clockDate !== today) setToday(clockDate);

  return (
    <>
      <View aria-hidden={!isClockSupported} style={{ flex: 1 }}>
        {today && <LoadedApp today={today} />}
      </View>
      {!isClockSupported && <ClockErrorScreen />}
    </>
  );
}
