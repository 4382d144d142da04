import { useEffect } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useRealtime } from '@/hooks/useRealtime';
import { watchSentBookings } from '@/services/offline/sendWrite';
import { sendAssignmentPush } from '@/services/sendAssignmentPush';
import { usePhotoUploader } from '@/services/uploads/usePhotoUploader';

/** The work that runs behind the screens while a business is selected. */
export function BackgroundSync(): null {
  const { push } = useAdapters();
  useEffect(() => watchSentBookings((booking) => void sendAssignmentPush(push, booking)), [push]);
  useOfflinePrefetch();
  usePhotoUploader();
  useRealtime();
  return null;
}
