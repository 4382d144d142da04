import { Linking } from 'react-native';
import { showToast } from './feedback';

/** Reduces a number as typed to its dialable part: `(239) 555-0142 x12` becomes `2395550142`. */
export function toDialString(phone: string): string {
  // In "+44 (0)20 …" the bracketed 0 is dialled only without the country code.
  const [number = ''] =
    phone.replace(/(\+\d+)\s*\(0\)/, '$1').match(/\+?[\s(]*\d[^a-z,;#]*/i) ?? [];
  return number.replace(/[^\d+]/g, '');
}

/** Opens a `tel:`, `sms:`, `mailto:` or web link in the app that handles it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', 'This phone has no app for that.'));
}
