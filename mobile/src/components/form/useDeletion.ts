import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type ConfirmationText, requestConfirmation } from '@/stores/confirmationStore';
import { showError } from '@/utils/feedback';

export interface Deletion {
  label: string;
  /** A function is for text that must be fetched first. */
  confirmation: ConfirmationText | (() => Promise<ConfirmationText>);
  onDelete: () => Promise<void>;
}

interface DeletionState {
  isDeleting: boolean;
  requestDeletion: (deletion: Deletion) => Promise<void>;
}

/** Deletes an editor's record after a confirmation, then closes the editor. */
export function useDeletion(): DeletionState {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion({ confirmation, onDelete }: Deletion): Promise<void> {
    try {
      const text = typeof confirmation === 'function' ? await confirmation() : confirmation;
      if (!(await requestConfirmation(text))) return;
      setIsDeleting(true);
      await onDelete();
      navigation.goBack();
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  return { isDeleting, requestDeletion };
}
