import { StackActions, useNavigation } from '@react-navigation/native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useZodForm } from '@/components/form/useZodForm';
import { usePermission } from '@/hooks/useAccount';
import type { EditableReport } from '@/services/reports/loadEditableReport';
import { usePublishReport } from '@/services/reportService';
import type { ReportValues } from '@/types/reports';
import { showSuccess, showToast } from '@/utils/feedback';
import type { ReportsTabParams } from '../routes';
import { useShareReport } from '../useShareReport';
import { type ReportForm, reportSchema } from './reportForm';
import { useAutosave } from './useAutosave';

export function useReportForm(report: EditableReport): ReportForm {
  const navigation = useNavigation();
  const canEditWebsite = usePermission('editWebsite');
  const publishReport = usePublishReport(report.id);
  const shareReport = useShareReport();
  const isUpdate = report.status === 'published';
  const targets = report.values.targets.filter((target) => canEditWebsite || target !== 'website');

  function leaveEditor(): void {
    const params: ReportsTabParams = { view: 'published', liveReportId: report.id };
    if (isUpdate) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Reports', params }));
  }

  /** The form shows the error, unless the editor was closed while the photos were uploading. */
  function handleFailure(error: unknown): undefined {
    if (navigation.isFocused()) throw error;
    showToast(
      'error',
      isUpdate
        ? 'Couldn’t update your report. Your changes are saved on this phone.'
        : 'Couldn’t publish your report. It’s saved in Drafts.',
    );
  }

  async function submitReport(values: ReportValues): Promise<void> {
    // React Native's own Keyboard cannot dismiss a keyboard that a WebView opened.
    void KeyboardController.dismiss();
    const liveReport = await publishReport.mutateAsync(values).catch(handleFailure);
    if (!liveReport) return;
    showSuccess(isUpdate ? 'Report updated' : 'Report published');
    if (navigation.isFocused()) leaveEditor();
    const wasShared = isUpdate && targets.includes('social');
    if (values.targets.includes('social') && !wasShared) void shareReport(liveReport);
  }

  const form = useZodForm({
    schema: reportSchema,
    defaultValues: { ...report.values, targets },
    onSubmit: submitReport,
    fieldsByErrorCode: {
      REPORT_TITLE_REQUIRED: 'title',
      REPORT_BODY_REQUIRED: 'bodyHtml',
      REPORT_BODY_TOO_LARGE: 'bodyHtml',
      REPORT_BODY_TOO_DEEP: 'bodyHtml',
    },
  });
  useAutosave(form, report);
  return form;
}
