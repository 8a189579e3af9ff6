import { useState } from 'react';

import { useIsOffline } from '@/store';

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Tracks an image's load. A failure resets on reconnect; unmount the image while it has failed. */
export function useLoadStatus() {
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline && status === 'failed') {
      setStatus('loading');
    }
  }
  return {
    status,
    retryLoad: () => setStatus('loading'),
    imageHandlers: { onLoad: () => setStatus('loaded'), onError: () => setStatus('failed') },
  };
}
