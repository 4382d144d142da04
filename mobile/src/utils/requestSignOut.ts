import { signOut } from '@/services/authService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { listReportDrafts } from '@/stores/reportDraftStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';
import { useWriteQueueStore } from '@/stores/writeQueueStore';
import { formatCount } from './formatText';

function describeSignOut(): string {
  const { userId } = useSessionStore.getState();
  const unsentItems = [
    ...useWriteQueueStore.getState().writes,
    ...useUploadQueueStore.getState().uploads,
  ];
  const unsentCount =
    unsentItems.filter((item) => item.userId === userId).length +
    listReportDrafts().filter(({ state }) => state !== 'synced').length;
  if (unsentCount === 0) return 'You’ll need a signal and your password to get back in.';
  return `You have ${formatCount(unsentCount, 'unsent item')}. Nothing is lost: sending resumes when you sign in on this phone again.`;
}

export async function requestSignOut(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: describeSignOut(),
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  });
  if (isConfirmed) signOut();
}
