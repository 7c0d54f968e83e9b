import type { ReactElement } from "react";
import { SkyPressScreen } from "@/sky/components/SkyPressScreen";
import { TodayContent } from "./TodayContent";

/** The scrubbed date is state of `TodayContent`, so that turning the moon does not render the sea again. */
export function TodayScreen(): ReactElement {
  return <SkyPressScreen>{(skyGesture) => <TodayContent skyGesture={skyGesture} />}</SkyPressScreen>;
}
