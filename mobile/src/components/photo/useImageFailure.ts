import { useState } from 'react';
import { useIsOffline } from '@/stores/connectivityStore';

interface ImageFailure {
  hasFailed: boolean;
  /** For the image's `onError`. */
  recordFailure: () => void;
}

/** Whether the image at `url` failed to load. A change of connectivity gives it another attempt. */
export function useImageFailure(url: string | undefined): ImageFailure {
  const attemptKey = `${url} ${useIsOffline()}`;
  const [failedKey, setFailedKey] = useState<string | null>(null);
  if (failedKey !== null && failedKey !== attemptKey) setFailedKey(null);
  return { hasFailed: failedKey === attemptKey, recordFailure: () => setFailedKey(attemptKey) };
}
