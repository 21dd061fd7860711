import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatformComponents } from './platformComponents';
import { ErrorBoundary } from '../primitives/ErrorBoundary';

const LOAD_TIMEOUT_MS = 3000;

/** Takes no space until the ad has loaded, and unmounts it if it fails, throws or times out. */
export function AdPlacement({ onOpenUnlock }: { onOpenUnlock: () => void }): ReactElement | null {
  const { AdSlot } = usePlatformComponents();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const markLoaded = useCallback(() => setStatus('loaded'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(markFailed, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, markFailed]);

  if (status === 'failed') return null;
  return (
    <ErrorBoundary renderFallback={() => null}>
      <View style={{ display: status === 'loaded' ? 'flex' : 'none' }}>
        <AdSlot onLoad={markLoaded} onError={markFailed} onOpenUnlock={onOpenUnlock} />
      </View>
    </ErrorBoundary>
  );
}
