import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmationText {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The default is true. */
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationText & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Shows the confirmation dialog and resolves with the answer. Close any open Sheet first. */
export function requestConfirmation(text: ConfirmationText): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...text, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}
