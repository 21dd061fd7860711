export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** Less than the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 40;

export type Point = { x: number; y: number };

/**
 * Drops the second tap of a double tap, whichever control is under the finger by then. A tap
 * elsewhere is deliberate, and is never delayed.
 */
export type PressGuard = {
  /**
   * Calls `handler`, unless `point` is near the previous press and that press's handler is still
   * pending or settled within DOUBLE_TAP_TIMEOUT_MS. Without a `point`, only the timeout applies.
   */
  runPress: (handler: () => unknown, point?: Point) => void;
  /** Starts the timeout at every point, for a change that no press in the app caused. */
  blockPresses: () => void;
};

type Press = { point?: Point; isPending: boolean; timeMs: number };

export function isWithinDoubleTapRadius(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) <= DOUBLE_TAP_RADIUS;
}

export function createPressGuard(getMonotonicMs: () => number): PressGuard {
  let lastPress: Press = { isPending: false, timeMs: -Infinity };

  function isSecondTap(point?: Point): boolean {
    const isRecent = getMonotonicMs() - lastPress.timeMs < DOUBLE_TAP_TIMEOUT_MS;
    if (!point || !lastPress.point) return isRecent;
    return isWithinDoubleTapRadius(point, lastPress.point) && (isRecent || lastPress.isPending);
  }

  function runPress(handler: () => unknown, point?: Point): void {
    if (isSecondTap(point)) return;
    const result = handler();
    const press: Press = { point, isPending: true, timeMs: getMonotonicMs() };
    lastPress = press;
    void Promise.resolve(result).finally(() => {
      press.isPending = false;
      press.timeMs = getMonotonicMs();
    });
  }

  function blockPresses(): void {
    lastPress = { isPending: false, timeMs: getMonotonicMs() };
  }

  return { runPress, blockPresses };
}
