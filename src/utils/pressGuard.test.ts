import { createPressGuard, DOUBLE_TAP_TIMEOUT_MS, type Point } from './pressGuard';

const POINT = { x: 100, y: 100 };

/** Presses at POINT with `handler`. The returned function says if a later press is accepted. */
function startPress(handler: () => unknown = () => {}) {
  jest.useFakeTimers();
  const { runPress } = createPressGuard(() => performance.now());
  runPress(handler, POINT);
  return async (delayMs: number, point?: Point) => {
    const nextHandler = jest.fn();
    await jest.advanceTimersByTimeAsync(delayMs);
    runPress(nextHandler, point);
    return nextHandler.mock.calls.length > 0;
  };
}

describe('createPressGuard', () => {
  it.each([
    [false, 'at the same point', POINT],
    [true, 'one control away', { x: 100, y: 144 }],
    [true, 'without coordinates', undefined],
  ])('while a handler is pending, accepts=%s a press %s', async (expectedResult, _name, point) => {
    const tryPress = startPress(() => new Promise(() => {}));

    expect(await tryPress(1000, point)).toBe(expectedResult);
  });

  it('accepts a press at the same point if the handler never settles', async () => {
    const tryPress = startPress(() => new Promise(() => {}));

    expect(await tryPress(2000, POINT)).toBe(true);
  });

  it('drops a press without coordinates within the timeout', async () => {
    expect(await startPress()(DOUBLE_TAP_TIMEOUT_MS - 1)).toBe(false);
  });

  it('does not restart the timeout for a dropped press', async () => {
    const tryPress = startPress();

    expect([await tryPress(250, POINT), await tryPress(250, POINT)]).toEqual([false, true]);
  });
});
