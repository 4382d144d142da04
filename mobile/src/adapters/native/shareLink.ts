import { Share } from 'react-native';

/**
 * Opens the system share sheet, and resolves with whether the link was shared. Android ignores the
 * `url` option, so the link is part of the message; it also reports a dismissal as a share.
 */
export async function shareLink(title: string, url: string): Promise<boolean> {
  const { action } = await Share.share({ title, message: `${title}\n${url}` }, { subject: title });
  return action === Share.sharedAction;
}
