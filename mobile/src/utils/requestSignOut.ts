import { signOut } from '@/services/authService';
import { requestConfirmation } from '@/stores/confirmationStore';

export async function requestSignOut(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: 'You’ll need a signal and your password to get back in.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  });
  if (isConfirmed) signOut();
}
