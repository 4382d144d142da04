import { requestConfirmation } from '@/stores/confirmationStore';

/** Stands in for the share sheet with a dialog that shows the link. */
export function shareLinkInDialog(title: string, url: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message: url,
    confirmLabel: 'Share',
    cancelLabel: 'Cancel',
    isDestructive: false,
  });
}
