import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` after the first frame, so that they do not delay the response to a tap. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMounted ? children : null;
}
