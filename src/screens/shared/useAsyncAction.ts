import { useState } from 'react';

/** Returns a version of `action` that ignores calls while it is running, and whether it is. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    await action(...actionArguments).finally(() => setIsRunning(false));
  }

  return [runAction, isRunning];
}
