import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '@/services/describeError';

export function showToast(type: 'success' | 'error' | 'info', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccess(message: string): void {
  showToast('success', message);
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function showError(error: unknown): void {
  showToast('error', describeError(error));
}

/** Shows the outcome of a write that has no form. Resolves with whether it succeeded. */
export async function reportOutcome(
  write: Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  try {
    await write;
    showSuccess(successMessage);
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
