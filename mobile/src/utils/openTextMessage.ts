import { Linking } from 'react-native';
import { toDialString } from './contactLinks';
import { showToast } from './feedback';

/** Opens a prefilled text message. Resolves with whether it opened; whether it is sent is unknown. */
export async function openTextMessage(phone: string, body: string): Promise<boolean> {
  try {
    // Android expects `?` before the body, and iOS `&`.
    await Linking.openURL(`sms:${toDialString(phone)}?&body=${encodeURIComponent(body)}`);
    return true;
  } catch {
    showToast('error', 'This phone can’t send text messages.');
    return false;
  }
}
