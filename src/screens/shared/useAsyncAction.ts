import { useRef, useState } from 'react';

/** Returns a version of `action` that ignores calls while it is running, and whether it is. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...actionArguments).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
