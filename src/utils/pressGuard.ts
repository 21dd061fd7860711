export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** A handler can wait for the store or a system sheet indefinitely. */
const PENDING_TIMEOUT_MS = 2000;
/** Less than the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 40;

export type Point = { x: number; y: number };

/**
 * Drops the second tap of a double tap, whichever control is under the finger by then. A tap
 * elsewhere is deliberate, and is never delayed.
 */
export type PressGuard = {
  /**
   * Calls `handler`, unless `point` is near the previous press and that press's handler has been
   * pending for under PENDING_TIMEOUT_MS or settled within DOUBLE_TAP_TIMEOUT_MS. Without a
   * `point`, only DOUBLE_TAP_TIMEOUT_MS applies.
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
    const elapsedMs = getMonotonicMs() - lastPress.timeMs;
    if (!point || !lastPress.point) return elapsedMs < DOUBLE_TAP_TIMEOUT_MS;
    const timeoutMs = lastPress.isPending ? PENDING_TIMEOUT_MS : DOUBLE_TAP_TIMEOUT_MS;
    return isWithinDoubleTapRadius(point, lastPress.point) && elapsedMs < timeoutMs;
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
