import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '@/components/LinkButton';
import type { EditableReport } from '@/services/reports/loadEditableReport';
import { requestConfirmation } from '@/stores/confirmationStore';
import { removeReportDraft, useReportDraftState } from '@/stores/reportDraftStore';
import { useReportDeletion } from '../useReportDeletion';

/** Deletes a draft, or drops the unsent changes to a published report. */
export function DiscardButton({ report }: { report: EditableReport }): ReactElement | null {
  const navigation = useNavigation();
  const draftState = useReportDraftState(report.id);
  const requestDeletion = useReportDeletion(report.id, false);

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'The report stays live as it was last published.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (!isConfirmed) return;
    await removeReportDraft(report.id);
    navigation.goBack();
  }

  if (report.status === 'published') {
    return draftState === 'revision' ? (
      <LinkButton label="Discard changes" color="danger" onPress={requestDiscard} />
    ) : null;
  }
  if (report.status === 'new' && !draftState) return null;
  return (
    <LinkButton
      label="Delete draft"
      icon="trash-outline"
      color="danger"
      onPress={requestDeletion}
    />
  );
}
