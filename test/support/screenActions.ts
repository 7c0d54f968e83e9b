import { router, type Href } from "expo-router";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform, StyleSheet } from "react-native";
import type { PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { ReactTestInstance } from "react-test-renderer";
import { formatDate } from "@/calendar";
import { finishAnimations, pressButton, runAction } from "./renderApp";

/** The label of the day numeral: the date, then the weekday. */
export const SHEET_DATE_LABEL = /^(\d{4})年(\d+)月(\d+)日、.曜日/;
export const TEAR_LABEL = "上へめくって、きょうへ";

/** Returns the date of the one sheet that a screen reader can reach, as `YYYY-MM-DD`. */
export function getSheetDate(): string {
  const label: string = screen.getByRole("button", { name: SHEET_DATE_LABEL }).props.accessibilityLabel;
  const [year, month, day] = SHEET_DATE_LABEL.exec(label)!.slice(1).map(Number);
  return formatDate({ year, month, day });
}

export function openUrl(url: string): Promise<void> {
  return runAction(() => router.push(url as Href));
}

/** Goes back as Android's back button and the iOS edge swipe do. */
export function goBack(): Promise<void> {
  return runAction(() => router.back());
}

export async function tearSheet(): Promise<void> {
  await pressButton(TEAR_LABEL);
  await finishAnimations();
}

/** Swipes the untorn sheet up by `distance` points, slowly. */
export function fireTearSwipe(distance: number): void {
  fireGestureHandler<PanGesture>(getByGestureTestId("tear-waiting"), [
    { translationY: 0, velocityY: 0 },
    { translationY: -distance, velocityY: 0 },
  ]);
}

/** Delivers one phase of a pan. `fireGestureHandler` always ends a gesture, so it cannot hold one. */
export function firePanPhase(
  testId: string,
  phase: "onBegin" | "onStart" | "onUpdate" | "onEnd",
  event: object = {},
): Promise<void> {
  const { handlers } = getByGestureTestId(testId) as PanGesture;
  return runAction(() => handlers[phase]?.(event as never, true));
}

export function getMoonDial(): ReactTestInstance {
  return screen.getByRole("adjustable", { name: "月" });
}

/** Returns the points on the rim of the dial at `anglesDeg`, clockwise from the top. */
export function getDialPoints(anglesDeg: number[]): { x: number; y: number }[] {
  const radius = StyleSheet.flatten(getMoonDial().props.style).width / 2;
  return anglesDeg.map((angleDeg) => ({
    x: radius * (1 + Math.sin((angleDeg * Math.PI) / 180)),
    y: radius * (1 - Math.cos((angleDeg * Math.PI) / 180)),
  }));
}

/** Drags around the dial from its top and releases. A positive `rotationDeg` is clockwise. */
export function turnMoon(rotationDeg: number): Promise<void> {
  const stepCount = Math.ceil(Math.abs(rotationDeg) / 4);
  const points = getDialPoints(
    Array.from({ length: stepCount + 1 }, (_, index) => (rotationDeg * index) / stepCount),
  );
  return runAction(() => fireGestureHandler<PanGesture>(getByGestureTestId("moon-scrub"), points));
}

/** Swipes up or down on the dial as a screen reader does. */
export function stepMoon(actionName: "increment" | "decrement"): Promise<void> {
  const dial = getMoonDial();
  return runAction(() => fireEvent(dial, "accessibilityAction", { nativeEvent: { actionName } }));
}

export function typeDiaryLine(text: string): Promise<void> {
  const field = screen.getByLabelText("ひとこと");
  return runAction(() => fireEvent.changeText(field, text));
}

function getPicker(label: string): ReactTestInstance {
  return screen.getAllByLabelText(label).find(({ props }) => props.items)!;
}

export function listPickerLabels(label: string): string[] {
  return getPicker(label).props.items.map((item: { label: string }) => item.label);
}

/** Selects the option whose label starts with `optionPrefix`, through the platform's native event. */
export function selectPickerOption(label: string, optionPrefix: string): Promise<void> {
  const picker = getPicker(label);
  const index = listPickerLabels(label).findIndex((option) => option.startsWith(optionPrefix));
  if (index < 0) throw new RangeError(`picker ${label} has no option starting with ${optionPrefix}`);
  return runAction(() =>
    Platform.OS === "ios"
      ? fireEvent(picker, "change", {
          nativeEvent: { newIndex: index, newValue: picker.props.items[index].value },
        })
      : fireEvent(picker, "select", { nativeEvent: { position: index } }),
  );
}
