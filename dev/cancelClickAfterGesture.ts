const MAX_TAP_DISTANCE = 6;
const MAX_TAP_DURATION_MS = 400;

/**
 * On a phone, a gesture that activates cancels the press of the button under it. A browser still sends
 * the click, so this drops a click that ends a drag or a hold inside a gesture area.
 */
export function cancelClickAfterGesture(): void {
  let press: PointerEvent | undefined;
  addEventListener("pointerdown", (event) => (press = event), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const isFromPointer = event.detail > 0;
      const isInGestureArea = (event.target as Element).closest('[style*="touch-action"]') !== null;
      if (!press || !isFromPointer || !isInGestureArea) return;
      const distance = Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY);
      const isDrag = press.pointerType === "mouse" && distance > MAX_TAP_DISTANCE;
      if (isDrag || event.timeStamp - press.timeStamp > MAX_TAP_DURATION_MS) event.stopPropagation();
    },
    { capture: true },
  );
}
