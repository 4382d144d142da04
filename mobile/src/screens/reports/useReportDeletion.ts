import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeleteReport } from '@/services/reportService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';

const DRAFT_TEXT = {
  title: 'Delete this draft?',
  message: 'Its photos stay in Photos. This can’t be undone.',
  confirmLabel: 'Delete draft',
  cancelLabel: 'Keep draft',
};

const PUBLISHED_TEXT = {
  title: 'Delete this report?',
  message:
    'Its link stops working, and its views and shares leave Insights. Its photos stay in Photos. This can’t be undone.',
  confirmLabel: 'Delete report',
  cancelLabel: 'Keep report',
};

/** Returns a function that asks first, deletes the report and goes back to the tabs. */
export function useReportDeletion(reportId: string, isPublished: boolean): () => Promise<void> {
  const navigation = useNavigation();
  const deleteReport = useDeleteReport(reportId);
  return async () => {
    if (!(await requestConfirmation(isPublished ? PUBLISHED_TEXT : DRAFT_TEXT))) return;
    const successMessage = isPublished ? 'Report deleted' : 'Draft deleted';
    if (await reportOutcome(deleteReport.mutateAsync(), successMessage)) {
      navigation.dispatch(StackActions.popToTop());
    }
  };
}
