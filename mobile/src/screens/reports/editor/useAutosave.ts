import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { EditableReport } from '@/services/reports/loadEditableReport';
import { findReportDraft, saveReportDraft } from '@/stores/reportDraftStore';
import { showSuccess, showToast } from '@/utils/feedback';
import { hasContent, type ReportForm } from './reportForm';

/**
 * Writes every change to the device at once; `watchReportDrafts` takes it to the server. When the
 * editor of a changed draft closes, a toast says where the draft is.
 */
export function useAutosave(
  { subscribe, getValues }: ReportForm,
  { id, status }: EditableReport,
): void {
  const navigation = useNavigation();
  const hasSavedRef = useRef(false);

  useEffect(() => {
    let savedJson = JSON.stringify(getValues());

    function saveValues(): void {
      const values = getValues();
      const json = JSON.stringify(values);
      const isUntouched = status === 'new' && !hasContent(values) && !findReportDraft(id);
      if (json === savedJson || isUntouched) return;
      savedJson = json;
      hasSavedRef.current = true;
      saveReportDraft({ id, values, state: status === 'published' ? 'revision' : 'pending' }).catch(
        () => showToast('error', 'Couldn’t save to this phone. Free up some storage.'),
      );
    }

    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [subscribe, getValues, id, status]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = findReportDraft(id);
        if (hasSavedRef.current && draft && draft.state !== 'revision') {
          showSuccess('Saved to Drafts');
        }
      }),
    [navigation, id],
  );
}
