import { useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ServicesContext } from "@/services/ServicesContext";
import type { Services } from "@/services/types";
import { createStore } from "@/storage/store";
import { StoreContext } from "@/storage/StoreContext";
import { FontScaleContext } from "@/ui/FontScaleContext";

export interface HostProps {
  services: Services;
  /** The system's text size multiplier. */
  fontScale: number;
}

export function AppProviders({
  services,
  fontScale,
  children,
}: HostProps & { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore(services.storage));
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <FontScaleContext value={fontScale}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </FontScaleContext>
      </StoreContext>
    </ServicesContext>
  );
}
