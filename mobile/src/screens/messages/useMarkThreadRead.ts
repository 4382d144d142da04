import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markThreadRead, type Thread } from '@/services/messageService';
import { useIsOffline } from '@/stores/connectivityStore';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Marks the guest's messages read while the thread is on screen. */
export function useMarkThreadRead(thread: Thread | undefined): void {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const isEnabled = isFocused && isAppActive && !isOffline;
  const { id, guestId } = thread?.items.find((message) => message.direction === 'in') ?? {};

  useEffect(() => {
    // After a failure the messages stay unread, which the badge shows.
    if (isEnabled && id && guestId) markThreadRead(guestId, id).catch(() => undefined);
  }, [isEnabled, id, guestId]);
}
