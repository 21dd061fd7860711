import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` in a later, low-priority render, so that a tap gets its response first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMounted ? children : null;
}
